import type { ImportFile, RowResult, RowStatus } from '@cavalletto/domain/imports/types';
import { groupBy } from 'es-toolkit';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useShareRefusedRows } from '../../hooks/imports/useShareRefusedRows';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ScreenList } from '../ui/ScreenList';
import { SectionHeader } from '../ui/SectionHeader';
import { RowResultItem } from './RowResultItem';
import { StatusFilter } from './StatusFilter';

/** The list opens on the first of these that has rows. */
const STATUSES_BY_PRIORITY: RowStatus[] = ['refused', 'updated', 'new'];

interface RowResultListProps {
  file: ImportFile;
  results: RowResult[];
  /** The top of the card that holds the counts. */
  heading: ReactNode;
}

export function RowResultList({ file, results, heading }: RowResultListProps): ReactNode {
  const { t } = useTranslation();
  const shareRefusedRows = useShareRefusedRows(file);
  const resultsByStatus: Partial<Record<RowStatus, RowResult[]>> = useMemo(
    () => groupBy(results, (result) => result.status),
    [results],
  );
  const [status, setStatus] = useState(
    STATUSES_BY_PRIORITY.find((candidate) => resultsByStatus[candidate]) ?? 'unchanged',
  );
  const items = resultsByStatus[status] ?? [];

  const sectionHeader = (
    <SectionHeader title={t(`imports.results.sections.${status}`)}>
      {status === 'refused' && (
        <Button
          variant="text"
          isCompact
          icon="share-outline"
          label={t('imports.results.share')}
          accessibilityLabel={t('imports.results.shareRefused')}
          onPress={() => shareRefusedRows(items)}
        />
      )}
    </SectionHeader>
  );

  return (
    <ScreenList
      isGrouped
      sections={[{ key: status, header: sectionHeader, items }]}
      getItemKey={({ rowNumber }) => String(rowNumber)}
      renderItem={(result) => <RowResultItem result={result} headers={file.headers} />}
      header={
        <>
          <Card>
            {heading}
            <StatusFilter resultsByStatus={resultsByStatus} value={status} onChange={setStatus} />
          </Card>
          {file.ignoredHeaders.length > 0 && (
            <Banner
              tone="neutral"
              title={t('imports.results.ignoredColumns')}
              message={file.ignoredHeaders.join(', ')}
            />
          )}
        </>
      }
    />
  );
}
