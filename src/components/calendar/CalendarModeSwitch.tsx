import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CalendarMode, CalendarSelection } from '../../hooks/calendar/useCalendarSelection';
import { useIsNarrowScreen } from '../../hooks/common/useIsNarrowScreen';
import { IconButton } from '../ui/IconButton';
import { SegmentedControl } from '../ui/SegmentedControl';

/** Two segments, or one button where they would leave the title too little room. */
export function CalendarModeSwitch({
  selection: { mode, setMode },
}: {
  selection: CalendarSelection;
}): ReactNode {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowScreen();

  if (isNarrow) {
    const otherMode = mode === 'day' ? 'week' : 'day';
    return (
      <IconButton
        icon={otherMode === 'week' ? 'list' : 'today-outline'}
        label={t(`calendar.showMode.${otherMode}`)}
        onPress={() => setMode(otherMode)}
      />
    );
  }
  return (
    <SegmentedControl<CalendarMode>
      placement="header"
      value={mode}
      onChange={setMode}
      options={[
        { value: 'day', label: t('calendar.modes.day') },
        { value: 'week', label: t('calendar.modes.week') },
      ]}
    />
  );
}
