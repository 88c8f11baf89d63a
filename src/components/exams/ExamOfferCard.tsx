import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { useFormatDate } from '../../hooks/common/useFormatDate';
import { useIsOnline } from '../../hooks/common/useIsOnline';
import { isRetryable } from '../../hooks/common/useSubmission';
import type { ExamOffer } from '../../hooks/exams/useExamOffers';
import type { OfferActions } from '../../hooks/exams/useOfferActions';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconText } from '../ui/IconText';
import { Row } from '../ui/Row';
import { EligibilityBadge } from './EligibilityBadge';
import { ExamHeading } from './ExamHeading';
import { SeatMeter } from './SeatMeter';

export function ExamOfferCard({
  offer,
  actions,
}: {
  offer: ExamOffer;
  actions: OfferActions;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatDate = useFormatDate();
  const isDisabled = !useIsOnline() && !offer.bookingId;
  const { session, module, availability } = offer;
  const { isSubmitting, failure } = actions.getStatus(session.id);
  const button = actions.getButton(offer);
  const label = isRetryable(failure) ? t('common.tryAgain') : button.label;
  return (
    <Card>
      <ExamHeading
        exam={offer}
        onPress={() => navigation.navigate('ExamSession', { sessionId: session.id })}
      />
      <SeatMeter session={session} availability={availability} />
      {failure && <Banner tone="danger" message={failure.message} />}
      <Row isWrapping gap="sm" style={styles.actionRow}>
        {isDisabled ? (
          <IconText icon="cloud-offline-outline">{t('booking.bookOffline')}</IconText>
        ) : (
          <EligibilityBadge offer={offer} />
        )}
        <Button
          {...button}
          isCompact
          label={label}
          accessibilityLabel={`${label} ${module.title}, ${formatDate(session.startsAt, 'dayMonth')}`}
          isLoading={isSubmitting}
          isDisabled={isDisabled}
          style={styles.button}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  actionRow: { rowGap: spacing.sm },
  button: { minWidth: 88, marginLeft: 'auto' },
});
