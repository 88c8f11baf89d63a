import { countSeatsLeft } from '@cavalletto/domain/exams/bookingChecks';
import type { ExamSession, SeatAvailability } from '@cavalletto/domain/exams/types';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatDate } from '../../hooks/common/useFormatDate';
import { AppText } from '../ui/AppText';
import { ProgressBar } from '../ui/ProgressBar';
import { Row } from '../ui/Row';

interface SeatMeterProps {
  session: ExamSession;
  availability: SeatAvailability;
}

export function SeatMeter({ session, availability }: SeatMeterProps): ReactNode {
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  const seatsLeft = countSeatsLeft(session, availability);
  return (
    <View style={styles.meter}>
      <Row isJustified isWrapping>
        <AppText variant="captionStrong">
          {seatsLeft > 0
            ? t('booking.seatsLeftOf', { count: seatsLeft, seats: session.seats })
            : t('booking.noSeats')}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {t('booking.bookBy', { date: formatDate(session.bookingClosesAt, 'dayMonthTime') })}
        </AppText>
      </Row>
      <ProgressBar
        fraction={1 - seatsLeft / session.seats}
        color={seatsLeft > 0 ? 'primary' : 'textSecondary'}
      />
    </View>
  );
}

const styles = StyleSheet.create({ meter: { gap: 6 } });
