import { isInRange } from '@cavalletto/domain/calendar/agenda';
import { toDateKey } from '@cavalletto/domain/common/time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radius, spacing } from '../../constants/theme';
import { createStylesHook } from '../../contexts/ThemeContext';
import type { CalendarSelection } from '../../hooks/calendar/useCalendarSelection';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Touchable } from '../ui/Touchable';

/** A list needs this much space after its last item to scroll clear of the buttons. */
export const FLOATING_ACTIONS_HEIGHT = 58;

interface FloatingActionsProps {
  selection: CalendarSelection;
  onAdd?: () => void;
}

/** "Today" while another day or week is selected, and the office's "+". */
export function FloatingActions({
  selection: { now, range, selectDate },
  onAdd,
}: FloatingActionsProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row style={styles.actions}>
      {!isInRange(now, range) && (
        <Button
          isCompact
          variant="tinted"
          icon="today-outline"
          label={t('calendar.today')}
          onPress={() => selectDate(toDateKey(now))}
          style={[styles.floating, styles.today]}
        />
      )}
      {onAdd && (
        <Touchable
          aria-label={t('calendar.form.newLesson')}
          onPress={onAdd}
          style={[styles.floating, styles.add]}
        >
          <Icon name="add" size={30} color="onPrimary" />
        </Touchable>
      )}
    </Row>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    actions: { position: 'absolute', right: spacing.lg, bottom: spacing.lg },
    floating: { boxShadow: `0 6px 14px -6px ${colors.scrim}` },
    today: { borderRadius: radius.pill },
    add: {
      width: FLOATING_ACTIONS_HEIGHT,
      height: FLOATING_ACTIONS_HEIGHT,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.card,
      backgroundColor: colors.primary,
    },
  }),
);
