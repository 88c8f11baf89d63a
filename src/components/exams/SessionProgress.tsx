import {
  getSessionPhase,
  type SessionOccupancy,
  type SessionPhase,
} from '@cavalletto/domain/exams/sessionPhase';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useFormatDate } from '../../hooks/common/useFormatDate';
import { useNow } from '../../hooks/common/useNow';
import { AppText } from '../ui/AppText';
import { Badge, type BadgeProps } from '../ui/Badge';
import { ProgressBar } from '../ui/ProgressBar';
import { Row } from '../ui/Row';

const PHASE_BADGES: Record<SessionPhase, Omit<BadgeProps, 'label'>> = {
  not_yet_open: { tone: 'neutral', icon: 'time-outline' },
  open: { tone: 'primary', icon: 'lock-open-outline' },
  closed: { tone: 'warning', icon: 'lock-closed-outline' },
  expired: { tone: 'neutral', icon: 'lock-closed-outline' },
  cancelled: { tone: 'danger', icon: 'close' },
  awaiting_outcomes: { tone: 'warning', icon: 'hourglass-outline' },
  complete: { tone: 'success', icon: 'checkmark' },
  no_bookings: { tone: 'neutral' },
};

/** Seats taken until the exam, and outcomes recorded from then on. */
export function SessionProgress({ exam }: { exam: SessionOccupancy }): ReactNode {
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  const { bookingOpensAt, bookingClosesAt, seats } = exam.session;
  const { takenSeatNumbers, activeBookingCount, waitlistEntryIds } = exam.availability;
  const phase = getSessionPhase(exam, useNow([bookingOpensAt, bookingClosesAt]));
  const date = formatDate(phase === 'not_yet_open' ? bookingOpensAt : bookingClosesAt, 'dayMonth');
  const badge = (
    <Badge {...PHASE_BADGES[phase]} label={t(`examManagement.phases.${phase}`, { date })} />
  );
  if (phase === 'cancelled' || phase === 'no_bookings') return <Row>{badge}</Row>;

  const bookedCount = takenSeatNumbers.length;
  const countsOutcomes = phase === 'awaiting_outcomes' || phase === 'complete';
  const progress = countsOutcomes
    ? { count: bookedCount - activeBookingCount, total: bookedCount }
    : { count: bookedCount, total: seats };
  return (
    <View style={styles.progress}>
      <Row isJustified isWrapping>
        <AppText variant="captionStrong">
          {t(countsOutcomes ? 'examManagement.recordedOf' : 'examManagement.bookedOf', progress)}
          {waitlistEntryIds.length > 0 && (
            <AppText variant="caption" color="textSecondary">
              {` · ${t('examManagement.waitingCount', { count: waitlistEntryIds.length })}`}
            </AppText>
          )}
        </AppText>
        {badge}
      </Row>
      <ProgressBar
        fraction={progress.count / progress.total}
        color={countsOutcomes ? 'success' : 'primary'}
      />
    </View>
  );
}

const styles = StyleSheet.create({ progress: { gap: spacing.sm } });
