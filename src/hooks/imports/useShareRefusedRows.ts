import { formatCsv, formatFileName } from '@cavalletto/domain/common/exportFormat';
import { getColumnHeader } from '@cavalletto/domain/imports/columns';
import type { ImportFile, RowResult } from '@cavalletto/domain/imports/types';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../contexts/LocaleContext';
import { useSharing } from '../common/useSharing';

/** Shares the refusals as CSV, to be read beside the spreadsheet while correcting it. */
export function useShareRefusedRows({
  headers,
}: ImportFile): (results: RowResult[]) => Promise<void> {
  const { t } = useTranslation();
  const locale = useLocale();
  const { shareCsv } = useSharing();

  return (results) => {
    const headerRow = (['row', 'record', 'column', 'value', 'cause'] as const).map((key) =>
      t(`imports.results.${key}`),
    );
    const rows = results.map(({ rowNumber, title, field, cellText, detail }) => [
      rowNumber,
      title,
      field && getColumnHeader(headers, field, locale),
      cellText,
      detail,
    ]);
    const fileName = formatFileName(t('imports.results.sections.refused'), 'csv');
    return shareCsv(fileName, formatCsv([headerRow, ...rows]));
  };
}
