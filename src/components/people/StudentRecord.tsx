import type { Profile } from '@cavalletto/domain/people/types';
import type { StudyPlan } from '@cavalletto/domain/study-plan/plan';
import { getCredits, groupPlanByYear } from '@cavalletto/domain/study-plan/summary';
import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import { Fragment, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStudyPlan } from '../../hooks/study-plan/useStudyPlan';
import { ModuleStateBadge } from '../study-plan/ModuleStateBadge';
import { PlanSummaryCard } from '../study-plan/PlanSummaryCard';
import { EmptyState } from '../ui/EmptyState';
import { QueryFallback } from '../ui/QueryFallback';
import { RowGroup } from '../ui/RowGroup';
import { SectionHeader } from '../ui/SectionHeader';
import { SegmentedControl } from '../ui/SegmentedControl';
import { ModuleSummaryRow } from './ModuleSummaryRow';
import { StudentAttendance } from './StudentAttendance';
import { StudentBookings } from './StudentBookings';

const SEGMENTS = ['plan', 'attendance', 'bookings'] as const;

type Segment = (typeof SEGMENTS)[number];

function StudentPlan({ studentId, plan }: { studentId: string; plan: StudyPlan }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <PlanSummaryCard plan={plan} />
      {groupPlanByYear(plan).map(({ year, entries, earnedCredits, totalCredits }) => (
        <Fragment key={year}>
          <SectionHeader
            title={t('common.year', { year })}
            caption={t('studyPlan.yearCredits', { earnedCredits, totalCredits })}
          />
          <RowGroup>
            {entries.map((entry) => (
              <ModuleSummaryRow
                key={entry.module.id}
                module={entry.module}
                subtitle={compact([
                  t('common.credits', { count: getCredits(entry) }),
                  !entry.enrolment && t('people.enrolment.notEnrolled'),
                ]).join(' · ')}
                trailing={<ModuleStateBadge entry={entry} />}
                onPress={() =>
                  navigation.navigate('Enrolment', { studentId, moduleId: entry.module.id })
                }
              />
            ))}
          </RowGroup>
        </Fragment>
      ))}
    </>
  );
}

/** A student's plan, attendance and bookings, as the office sees them. */
export function StudentRecord({ student }: { student: Profile }): ReactNode {
  const { t } = useTranslation();
  const [segment, setSegment] = useState<Segment>('plan');
  const { data: plan, error } = useStudyPlan(student);

  if (!plan) return <QueryFallback error={error} skeleton="detail" />;
  if (plan.entries.length === 0) {
    return (
      <EmptyState
        illustration="studyPlan"
        title={t('people.record.noPlan.title')}
        message={t('people.record.noPlan.message')}
      />
    );
  }
  return (
    <>
      <SegmentedControl<Segment>
        options={SEGMENTS.map((value) => ({ value, label: t(`people.record.${value}`) }))}
        value={segment}
        onChange={setSegment}
      />
      {segment === 'plan' && <StudentPlan studentId={student.id} plan={plan} />}
      {segment === 'attendance' && <StudentAttendance studentId={student.id} plan={plan} />}
      {segment === 'bookings' && <StudentBookings studentId={student.id} />}
    </>
  );
}
