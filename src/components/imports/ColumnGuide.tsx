import {
  FIELD_HEADERS,
  FIELDS_BY_KIND,
  type ImportField,
  type ImportKind,
} from '@cavalletto/domain/imports/columns';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../contexts/LocaleContext';
import { Badge } from '../ui/Badge';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { SectionHeader } from '../ui/SectionHeader';

/** The columns without which no record can be created. */
const REQUIRED_FIELDS: Record<ImportKind, ImportField[]> = {
  people: ['email', 'name', 'year'],
  modules: ['code', 'title', 'year', 'hours', 'credits'],
  enrolments: ['email', 'code'],
};

function getExampleKey(
  kind: ImportKind,
  field: ImportField,
): ImportField | 'studentKey' | 'studentYear' {
  if (kind === 'enrolments' && field === 'email') return 'studentKey';
  return kind === 'people' && field === 'year' ? 'studentYear' : field;
}

export function ColumnGuide({ kind }: { kind: ImportKind }): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  return (
    <>
      <SectionHeader title={t('imports.setup.columns')} caption={t('imports.setup.columnsHint')} />
      <RowGroup>
        {FIELDS_BY_KIND[kind].map((field) => (
          <ListRow
            key={field}
            accessible
            title={FIELD_HEADERS[field][locale]}
            subtitle={t(`imports.examples.${getExampleKey(kind, field)}`)}
            trailing={
              REQUIRED_FIELDS[kind].includes(field) && (
                <Badge tone="primary" label={t('imports.setup.required')} />
              )
            }
          />
        ))}
      </RowGroup>
    </>
  );
}
