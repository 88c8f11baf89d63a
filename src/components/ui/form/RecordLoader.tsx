import type { CollectionName, Collections } from '@cavalletto/domain/collections';
import { type ReactNode, useState } from 'react';
import { useRecord } from '../../../hooks/common/useRecords';
import { QueryView } from '../QueryView';
import { Screen } from '../Screen';

interface RecordLoaderProps<Name extends CollectionName> {
  collection: Name;
  /** Undefined for a form that creates a record. */
  id: string | undefined;
  /** The screen's title while the record loads. */
  title: string;
  children: (record: Collections[Name] | null) => ReactNode;
}

/** Loads the record that a form edits, once: a later change must not disturb what is typed. */
export function RecordLoader<Name extends CollectionName>({
  collection,
  id,
  title,
  children,
}: RecordLoaderProps<Name>): ReactNode {
  const query = useRecord(collection, id, 'never');
  const [record, setRecord] = useState<Collections[Name] | null>(null);
  if (query.data && !record) setRecord(query.data);

  if (id === undefined || record) return children(record);
  return (
    <Screen title={title} overline="">
      <QueryView query={query} skeleton="rows">
        {() => null}
      </QueryView>
    </Screen>
  );
}
