import { LOCALES } from '@cavalletto/domain/common/locale';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../contexts/ProfileContext';
import { useSettings } from '../../contexts/SettingsContext';
import { useFormatReminderTiming } from '../../hooks/settings/useFormatReminderTiming';
import { ListRow } from '../ui/ListRow';
import { OptionSheet } from '../ui/OptionSheet';
import { RowGroup } from '../ui/RowGroup';
import { IconTile } from '../ui/Tile';
import { ReminderTimingSheet } from './ReminderTimingSheet';

const LANGUAGE_NAMES = { it: 'Italiano', en: 'English' };

/** The language and, for a student, the reminder timing. */
export function PreferenceGroup(): ReactNode {
  const { t } = useTranslation();
  const { role } = useProfile();
  const formatTiming = useFormatReminderTiming();
  const { locale, reminderHoursBefore, changePreferences } = useSettings();
  const [openSheet, setOpenSheet] = useState<'language' | 'reminder' | null>(null);
  return (
    <>
      <RowGroup>
        <ListRow
          title={t('settings.language')}
          subtitle={LANGUAGE_NAMES[locale]}
          leading={<IconTile icon="language" />}
          onPress={() => setOpenSheet('language')}
        />
        {role === 'student' && (
          <ListRow
            title={t('settings.reminder.title')}
            subtitle={formatTiming(reminderHoursBefore)}
            leading={<IconTile icon="alarm" />}
            onPress={() => setOpenSheet('reminder')}
          />
        )}
      </RowGroup>
      {openSheet === 'language' && (
        <OptionSheet
          title={t('settings.language')}
          options={LOCALES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
          selectedValues={[locale]}
          onSelect={(value) => changePreferences({ locale: value })}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'reminder' && <ReminderTimingSheet onClose={() => setOpenSheet(null)} />}
    </>
  );
}
