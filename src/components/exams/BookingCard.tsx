import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatDate } from '../../hooks/common/useFormatDate';
import { useNow } from '../../hooks/common/useNow';
import type { BookedExam } from '../../hooks/exams/useBookedExams';
import { useCancellationState } from '../../hooks/exams/useCancellationState';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { BookingStatusBadge } from './BookingStatusBadge';
import { ExamHeading } from './ExamHeading';

export function BookingCard({
  exam,
  onCancel,
}: {
  exam: BookedExam;
  onCancel: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatDate = useFormatDate();
  const { booking, session, module } = exam;
  const hasExamStarted = useNow() >= session.startsAt;
  const { canCancel, explanation } = useCancellationState(session);
  return (
    <Card>
      <ExamHeading
        exam={exam}
        onPress={() => navigation.navigate('Booking', { bookingId: booking.id })}
      />
      {booking.status === 'booked' && !hasExamStarted ? (
        <Row isJustified>
          <AppText variant="caption" color="textSecondary">
            {explanation}
          </AppText>
          <Button
            isCompact
            variant="dangerTinted"
            label={t('booking.cancellation.action')}
            accessibilityLabel={`${t('booking.cancellation.action')} ${module.title}`}
            isDisabled={!canCancel}
            onPress={onCancel}
          />
        </Row>
      ) : (
        <Row isJustified isWrapping>
          <BookingStatusBadge booking={booking} hasExamStarted={hasExamStarted} />
          <AppText variant="caption" color="textSecondary">
            {formatDate(session.startsAt, 'dayMonthYear')}
          </AppText>
        </Row>
      )}
    </Card>
  );
}
