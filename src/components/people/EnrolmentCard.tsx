import { joinTitles } from '@cavalletto/domain/modules/titles';
import { findMissingPrerequisites } from '@cavalletto/domain/study-plan/enrolment';
import { getModuleState } from '@cavalletto/domain/study-plan/moduleState';
import type { PlanEntry } from '@cavalletto/domain/study-plan/plan';
import { getCredits } from '@cavalletto/domain/study-plan/summary';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatDate } from '../../hooks/common/useFormatDate';
import { ModuleStateBadge } from '../study-plan/ModuleStateBadge';
import { AppText } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { ModuleTile } from '../ui/ModuleTile';
import { Row } from '../ui/Row';

function StateBanner({ entry }: { entry: PlanEntry }): ReactNode {
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  const { enrolment, prerequisites } = entry;

  if (!enrolment)
    return <Banner tone="neutral" message={t('people.enrolment.notEnrolledMessage')} />;
  if (enrolment.passedAt !== null) {
    const source = enrolment.passedBookingId ? 'passedAtExam' : 'passedByOffice';
    const date = formatDate(enrolment.passedAt, 'dayMonthYear');
    return (
      <Banner
        tone="success"
        icon="ribbon-outline"
        message={t(`people.enrolment.${source}`, { date })}
      />
    );
  }
  if (getModuleState(entry) !== 'locked') return null;
  const titles = joinTitles(findMissingPrerequisites(prerequisites));
  return (
    <Banner
      tone="neutral"
      icon="lock-closed-outline"
      message={t('people.enrolment.locked', { titles })}
    />
  );
}

export function EnrolmentCard({ entry }: { entry: PlanEntry }): ReactNode {
  const { t } = useTranslation();
  const { module } = entry;
  return (
    <Card>
      <Row>
        <ModuleTile module={module} />
        <View style={styles.text}>
          <AppText variant="heading">{t('common.credits', { count: getCredits(entry) })}</AppText>
          <AppText variant="caption" color="textSecondary">
            {module.code} · {t('common.year', { year: module.year })}
          </AppText>
        </View>
        <ModuleStateBadge entry={entry} />
      </Row>
      <StateBanner entry={entry} />
    </Card>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
