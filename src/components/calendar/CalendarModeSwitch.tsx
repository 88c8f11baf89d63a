import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import type { CalendarMode, CalendarSelection } from '../../hooks/calendar/useCalendarSelection';
import { IconButton } from '../ui/IconButton';
import { SegmentedControl } from '../ui/SegmentedControl';

/** Below this width, at font scale 1, two segments leave the title too little room. */
const MIN_SEGMENTED_WIDTH = 360;

export function CalendarModeSwitch({
  selection: { mode, setMode },
}: {
  selection: CalendarSelection;
}): ReactNode {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();

  if (width < MIN_SEGMENTED_WIDTH * fontScale) {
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
