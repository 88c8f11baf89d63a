import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ExamFactsCard } from '../../components/exams/ExamFactsCard';
import { ExamOfferFooter } from '../../components/exams/ExamOfferFooter';
import { RequirementList } from '../../components/exams/RequirementList';
import { OfferConfirmationSheet } from '../../components/exams/OfferConfirmationSheet';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { ScreenScrollView } from '../../components/ui/ScreenScrollView';
import { useExamOffer } from '../../hooks/exams/useExamOffers';
import { useOfferActions } from '../../hooks/exams/useOfferActions';
import type { StackScreenProps } from '../../navigation/types';

export function ExamSessionScreen({ route }: StackScreenProps<'ExamSession'>): ReactNode {
  const { t } = useTranslation();
  const offer = useExamOffer(route.params.sessionId);
  const actions = useOfferActions();
  return (
    <Screen
      title={offer.data?.module.title ?? t('booking.title')}
      overline={t('booking.examSession')}
      isHeaderOverlapped
      footer={offer.data && <ExamOfferFooter offer={offer.data} actions={actions} />}
    >
      <QueryView query={offer} skeleton="detail">
        {(data) => (
          <ScreenScrollView>
            <ExamFactsCard exam={data} />
            <RequirementList offer={data} />
          </ScreenScrollView>
        )}
      </QueryView>
      {actions.confirmation && <OfferConfirmationSheet {...actions.confirmation} />}
    </Screen>
  );
}
