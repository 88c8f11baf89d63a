import { findAttendanceRecovery } from '@cavalletto/domain/exams/attendanceAdvice';
import { failsOnlyCheck, findBookingRefusal } from '@cavalletto/domain/exams/bookingChecks';
import { findMissingPrerequisites } from '@cavalletto/domain/study-plan/enrolment';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatDate } from '../../hooks/common/useFormatDate';
import type { ExamOffer } from '../../hooks/exams/useExamOffers';
import { Banner } from '../ui/Banner';
import { FooterNote } from '../ui/FooterNote';
import { ListRow } from '../ui/ListRow';
import { ModuleTile } from '../ui/ModuleTile';

interface OfferAdviceProps {
  offer: ExamOffer;
}

function AttendanceAdvice({
  offer: { history, enrolment, session, now },
}: OfferAdviceProps): ReactNode {
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  const recovery = enrolment && findAttendanceRecovery(history, enrolment, session, now);
  const required = session.minAttendancePct;

  if (!recovery) {
    return (
      <Banner
        tone="warning"
        icon="bulb-outline"
        title={t('booking.advice.unreachableTitle')}
        message={t('booking.advice.unreachable', { required })}
      />
    );
  }
  const date = formatDate(recovery.qualifiesAt, 'dayMonth');
  return (
    <Banner
      tone="warning"
      icon="bulb-outline"
      title={t('booking.advice.reachableTitle')}
      message={t('booking.advice.reachable', { count: recovery.lessonCount, required, date })}
    />
  );
}

function PrerequisiteLinks({ offer }: OfferAdviceProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return findMissingPrerequisites(offer.prerequisites).map((module) => (
    <ListRow
      key={module.id}
      leading={<ModuleTile module={module} />}
      title={t('booking.eligibility.prereq', { modules: module.title })}
      subtitle={t('booking.advice.seeSessions')}
      onPress={() => navigation.navigate('PlanModule', { moduleId: module.id })}
    />
  ));
}

/** Tells the student what happens next, or what to do about the first failed check. */
export function OfferAdvice({ offer }: OfferAdviceProps): ReactNode {
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  const refusalCode = findBookingRefusal(offer);
  const date = formatDate(offer.session.bookingClosesAt, 'shortDateTime');

  if (refusalCode === null) return <FooterNote>{t('booking.cancelUntil', { date })}</FooterNote>;
  if (refusalCode === 'prereq') return <PrerequisiteLinks offer={offer} />;
  if (refusalCode === 'attendance') return <AttendanceAdvice offer={offer} />;
  if (failsOnlyCheck(offer, 'duplicate'))
    return <FooterNote>{t('booking.advice.move')}</FooterNote>;
  if (!failsOnlyCheck(offer, 'no_seats')) return null;

  const { waitlistPosition: position } = offer;
  const title = position === null ? undefined : `${t('booking.waitlistPosition', { position })}.`;
  return (
    <Banner
      tone="primary"
      icon="people-outline"
      title={title}
      message={t('booking.advice.waitlist', { date })}
    />
  );
}
