import { formatFileName } from '@cavalletto/domain/common/exportFormat';
import { toDateKey } from '@cavalletto/domain/common/time';
import type { Roster } from '@cavalletto/domain/exams/roster';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useLocale } from '../../contexts/LocaleContext';
import { useServices } from '../../contexts/ServicesContext';
import { useSharing } from '../../hooks/common/useSharing';
import { formatRosterCsv } from '../../services/exams/rosterCsv';
import { formatRosterHtml } from '../../services/exams/rosterHtml';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { IconTile } from '../ui/Tile';

const FORMATS = [
  { format: 'pdf', icon: 'document-text-outline', colorIndex: 0 },
  { format: 'csv', icon: 'grid-outline', colorIndex: 1 },
] as const;

type Format = (typeof FORMATS)[number]['format'];

interface RosterExportSheetProps {
  roster: Roster;
  onClose: () => void;
}

export function RosterExportSheet({ roster, onClose }: RosterExportSheetProps): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const { academyName } = useServices();
  const { shareCsv, sharePdf } = useSharing();
  const [pendingFormat, setPendingFormat] = useState<Format | null>(null);

  async function shareRoster(format: Format): Promise<void> {
    if (pendingFormat) return;
    setPendingFormat(format);
    const title = `${toDateKey(roster.session.startsAt)} ${roster.module.title}`;
    const fileName = formatFileName(title, format);
    // iOS presents the share sheet from this sheet's modal, which has to stay open until it ends.
    await (format === 'pdf'
      ? sharePdf(fileName, formatRosterHtml(roster, academyName, locale))
      : shareCsv(fileName, formatRosterCsv(roster, locale)));
    onClose();
  }

  return (
    <Sheet title={t('examManagement.export.action')} onClose={onClose}>
      <View>
        {FORMATS.map(({ format, ...tileProps }) => (
          <ListRow
            key={format}
            aria-busy={format === pendingFormat}
            title={t(`examManagement.export.${format}.title`)}
            subtitle={t(`examManagement.export.${format}.summary`)}
            leading={<IconTile {...tileProps} />}
            trailing={format === pendingFormat && <ActivityIndicator aria-hidden />}
            onPress={() => shareRoster(format)}
          />
        ))}
      </View>
    </Sheet>
  );
}
