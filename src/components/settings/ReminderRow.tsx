import { upperFirst } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useSettings } from '../../contexts/SettingsContext';
import { useTheme } from '../../contexts/ThemeContext';
import { useFormatDate } from '../../hooks/common/useFormatDate';
import type { BookedExam } from '../../hooks/exams/useBookedExams';
import { useFormatReminderTiming } from '../../hooks/settings/useFormatReminderTiming';
import { useReminderStatus } from '../../hooks/settings/useReminderStatus';
import { ListRow, type ListRowProps } from '../ui/ListRow';
import { IconTile } from '../ui/Tile';
import { PermissionButton } from './PermissionButton';
import { ReminderTimingSheet } from './ReminderTimingSheet';

/** States when the reminder of `exam` fires, or why there is none and how to get one. */
export function ReminderRow({ exam }: { exam: BookedExam }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formatDate = useFormatDate();
  const formatTiming = useFormatReminderTiming();
  const timing = formatTiming(useSettings().reminderHoursBefore);
  const { state, firesAt } = useReminderStatus(exam);
  const [isChangingTiming, setIsChangingTiming] = useState(false);

  const rowProps: ListRowProps =
    firesAt === null
      ? {
          title: t('settings.reminder.none'),
          subtitle: t(`settings.reminder.${state}`, { timing }),
          leading: <IconTile icon="notifications-off-outline" color={colors.warning} />,
        }
      : {
          title: t(`settings.reminder.${state}`),
          subtitle: `${upperFirst(formatDate(firesAt, 'shortDateTime'))} · ${timing}`,
          leading: <IconTile icon="alarm-outline" />,
        };
  if (state === 'undetermined' || state === 'denied') {
    return (
      <View style={styles.prompt}>
        <ListRow {...rowProps} />
        <PermissionButton permission={state} />
      </View>
    );
  }
  return (
    <>
      <ListRow
        {...rowProps}
        accessibilityHint={t('settings.reminder.changeHint')}
        onPress={() => setIsChangingTiming(true)}
      />
      {isChangingTiming && <ReminderTimingSheet onClose={() => setIsChangingTiming(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ prompt: { paddingBottom: spacing.sm } });
