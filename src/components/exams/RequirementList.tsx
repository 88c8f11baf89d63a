import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ExamOffer } from '../../hooks/exams/useExamOffers';
import { useRequirements } from '../../hooks/exams/useRequirements';
import { Badge } from '../ui/Badge';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { SectionHeader } from '../ui/SectionHeader';
import { StatusIcon } from '../ui/StatusIcon';

export function RequirementList({ offer }: { offer: ExamOffer }): ReactNode {
  const { t } = useTranslation();
  const requirements = useRequirements(offer);
  const totalCount = requirements.length;
  const passedCount = requirements.filter(({ isPassed }) => isPassed).length;
  return (
    <>
      <SectionHeader title={t('booking.checks.title')}>
        <Badge
          tone={passedCount === totalCount ? 'success' : 'danger'}
          label={t('booking.checks.metCount', { passedCount, totalCount })}
        />
      </SectionHeader>
      <RowGroup>
        {requirements.map(({ code, isPassed, title, detail }) => (
          <ListRow
            key={code}
            accessible
            aria-label={`${t(isPassed ? 'booking.checks.met' : 'booking.checks.notMet')}: ${title}. ${detail}`}
            title={title}
            subtitle={detail}
            leading={
              <StatusIcon
                icon={isPassed ? 'checkmark' : 'close'}
                tone={isPassed ? 'success' : 'danger'}
              />
            }
          />
        ))}
      </RowGroup>
    </>
  );
}
