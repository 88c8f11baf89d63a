import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useModuleExamOffers } from '../../hooks/exams/useExamOffers';
import { useOfferActions } from '../../hooks/exams/useOfferActions';
import { ExamOfferCard } from '../exams/ExamOfferCard';
import { OfferConfirmationSheet } from '../exams/OfferConfirmationSheet';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { SectionHeader } from '../ui/SectionHeader';
import { SectionFallback } from '../ui/SectionFallback';

export function ModuleExamOffers({ moduleId }: { moduleId: string }): ReactNode {
  const { t } = useTranslation();
  const { data: offers, error } = useModuleExamOffers([moduleId]);
  const actions = useOfferActions();
  return (
    <>
      <SectionHeader title={t('studyPlan.detail.openSessions')} />
      {!offers && <SectionFallback error={error} />}
      {offers?.length === 0 && (
        <RowGroup>
          <ListRow
            title={t('studyPlan.detail.noOpenSessions')}
            subtitle={t('studyPlan.detail.noOpenSessionsMessage')}
          />
        </RowGroup>
      )}
      {offers?.map((offer) => (
        <ExamOfferCard key={offer.session.id} offer={offer} actions={actions} />
      ))}
      {actions.confirmation && <OfferConfirmationSheet {...actions.confirmation} />}
    </>
  );
}
