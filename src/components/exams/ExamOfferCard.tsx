import { findBookingRefusal } from '@cavalletto/domain/exams/bookingChecks';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatDate } from '../../hooks/common/useFormatDate';
import { useIsOnline } from '../../hooks/common/useIsOnline';
import { isRetryable } from '../../hooks/common/useSubmission';
import type { BookExamAction } from '../../hooks/exams/useBookExam';
import type { ExamOffer } from '../../hooks/exams/useExamOffers';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconText } from '../ui/IconText';
import { Row } from '../ui/Row';
import { EligibilityBadge } from './EligibilityBadge';
import { ExamHeading } from './ExamHeading';
import { SeatMeter } from './SeatMeter';

interface ExamOfferCardProps {
  offer: ExamOffer;
  action: BookExamAction;
}

function OfferButton({ offer, action }: ExamOfferCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatDate = useFormatDate();
  const isOnline = useIsOnline();
  const { session, module, bookingId } = offer;

  if (bookingId) {
    return (
      <Button
        isCompact
        variant="tinted"
        label={t('booking.viewBooking')}
        onPress={() => navigation.navigate('Booking', { bookingId })}
        style={styles.button}
      />
    );
  }

  const status = action.getStatus(session.id);
  const label = isRetryable(status.failure) ? t('common.tryAgain') : t('booking.book');
  return (
    <Button
      isCompact
      variant={findBookingRefusal(offer) ? 'tinted' : 'primary'}
      label={label}
      accessibilityLabel={`${label} ${module.title}, ${formatDate(session.startsAt, 'dayMonth')}`}
      isLoading={status.isSubmitting}
      isDisabled={!isOnline}
      onPress={() => action.bookExam(session.id)}
      style={styles.button}
    />
  );
}

export function ExamOfferCard({ offer, action }: ExamOfferCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { session, availability } = offer;
  const { failure } = action.getStatus(session.id);
  return (
    <Card>
      <ExamHeading
        exam={offer}
        onPress={() => navigation.navigate('ExamSession', { sessionId: session.id })}
      />
      <SeatMeter session={session} availability={availability} />
      {failure && <Banner tone="danger" message={failure.message} />}
      <Row isJustified gap="sm">
        {isOnline || offer.bookingId ? (
          <EligibilityBadge offer={offer} />
        ) : (
          <IconText icon="cloud-offline-outline">{t('booking.bookOffline')}</IconText>
        )}
        <OfferButton offer={offer} action={action} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ button: { minWidth: 96, maxWidth: '62%' } });
