import { hasOtherBooking, type Outcome } from '@cavalletto/domain/exams/outcome';
import type { Booking } from '@cavalletto/domain/exams/types';
import type { Module } from '@cavalletto/domain/modules/types';
import { getEnrolmentId } from '@cavalletto/domain/study-plan/enrolment';
import type { Enrolment } from '@cavalletto/domain/study-plan/types';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/common/useIsOnline';
import { useRecord } from '../../hooks/common/useRecords';
import { Banner, type BannerProps } from '../ui/Banner';

const EFFECT_BANNERS = {
  loading: { tone: 'neutral', icon: 'time-outline' },
  pass: { tone: 'primary', icon: 'ribbon-outline' },
  gradeChange: { tone: 'primary', icon: 'ribbon-outline' },
  resit: { tone: 'neutral', icon: 'refresh-outline' },
  passWithdrawn: { tone: 'warning' },
  otherPass: { tone: 'neutral' },
} satisfies Record<string, BannerProps>;

function getEffect(
  outcome: Outcome,
  booking: Booking,
  enrolment: Enrolment | null | undefined,
): keyof typeof EFFECT_BANNERS {
  if (enrolment === undefined) return 'loading';
  if (enrolment?.state === 'passed' && enrolment.passedBookingId !== booking.id) return 'otherPass';
  if (booking.outcome === 'passed') return outcome === 'passed' ? 'gradeChange' : 'passWithdrawn';
  return outcome === 'passed' ? 'pass' : 'resit';
}

interface OutcomeEffectProps {
  /** The selected, unsaved outcome. */
  outcome: Outcome;
  booking: Booking;
  module: Module;
}

/** States what saving `outcome` does to the student's study plan. */
export function OutcomeEffect({ outcome, booking, module }: OutcomeEffectProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const enrolmentId = getEnrolmentId(booking.studentId, module.id);
  const { data: enrolment, error } = useRecord('enrolments', enrolmentId, 'never');
  const isEnrolmentUnavailable = enrolment === undefined && (!isOnline || error !== null);
  if (isEnrolmentUnavailable) return null;

  const effect = getEffect(outcome, booking, enrolment);
  const credits = t('common.credits', { count: enrolment?.earnedCredits ?? module.credits });
  return (
    <>
      <Banner
        {...EFFECT_BANNERS[effect]}
        message={t(`examManagement.effects.${effect}`, { module: module.title, credits })}
      />
      {outcome === 'passed' && enrolment && hasOtherBooking(enrolment, booking) && (
        <Banner tone="warning" message={t('examManagement.effects.otherBooking')} />
      )}
    </>
  );
}
