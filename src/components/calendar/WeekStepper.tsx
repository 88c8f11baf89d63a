import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radius } from '../../constants/theme';
import { createStylesHook } from '../../contexts/ThemeContext';
import type { CalendarSelection } from '../../hooks/calendar/useCalendarSelection';
import { useFormatDate } from '../../hooks/common/useFormatDate';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';

export function WeekStepper({
  selection: { week, moveSelection },
}: {
  selection: CalendarSelection;
}): ReactNode {
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  const styles = useStyles();
  return (
    <Row isJustified style={styles.stepper}>
      <IconButton
        icon="chevron-back"
        color="primary"
        label={t('calendar.previousWeek')}
        onPress={() => moveSelection(-1)}
      />
      <AppText role="heading" variant="bodyStrong" align="center">
        {formatDate(week.startsAt, 'dayMonth')} – {formatDate(week.endsAt - 1, 'dayMonth')}
      </AppText>
      <IconButton
        icon="chevron-forward"
        color="primary"
        label={t('calendar.nextWeek')}
        onPress={() => moveSelection(1)}
      />
    </Row>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    stepper: { borderRadius: radius.tile, backgroundColor: colors.surfaceMuted },
  }),
);
