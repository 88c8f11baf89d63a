import { formatPercentage } from '@cavalletto/domain/attendance/summary';
import { formatDate } from '@cavalletto/domain/common/formatDate';
import type { Locale } from '@cavalletto/domain/common/locale';
import {
  type BookingCheck,
  countSeatsLeft,
  evaluateBookingChecks,
  getBookingWindowState,
} from '@cavalletto/domain/exams/bookingChecks';
import { describeBookingRefusal } from '@cavalletto/domain/exams/describeBookingRefusal';
import { formatGrade } from '@cavalletto/domain/study-plan/grade';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../contexts/LocaleContext';
import type { ExamOffer } from './useExamOffers';

interface RequirementText {
  title: string;
  detail: string;
}

export type Requirement = BookingCheck & RequirementText;

interface DescriptionInput {
  offer: ExamOffer;
  isPassed: boolean;
  t: TFunction;
  locale: Locale;
}

function describeEnrolment({
  offer: { enrolment, module },
  t,
  locale,
}: DescriptionInput): RequirementText {
  if (!enrolment)
    return { title: t('booking.eligibility.not_enrolled'), detail: t('booking.checks.askOffice') };
  if (enrolment.state === 'passed') {
    return {
      title: t('booking.eligibility.already_passed'),
      detail: formatGrade(enrolment.grade, locale),
    };
  }
  return {
    title: t('booking.checks.enrolled'),
    detail: t('booking.checks.inProgress', { year: module.year }),
  };
}

function describePrerequisites({ offer, isPassed, t, locale }: DescriptionInput): RequirementText {
  if (offer.prerequisites.length === 0) {
    return {
      title: t('booking.checks.noPrerequisites'),
      detail: t('booking.checks.nothingToPass'),
    };
  }
  const lines = offer.prerequisites.map(({ module, enrolment }) => {
    const result =
      enrolment?.state === 'passed'
        ? formatGrade(enrolment.grade, locale)
        : t('booking.checks.notPassed');
    return `${module.title} · ${result}`;
  });
  return {
    title: t(
      isPassed ? 'booking.checks.prerequisitesPassed' : 'booking.checks.prerequisitesMissing',
    ),
    detail: lines.join('\n'),
  };
}

function describeAttendance({
  offer: { attendance, session },
  t,
}: DescriptionInput): RequirementText {
  return {
    title: t('booking.checks.attendance', { percentage: formatPercentage(attendance.percentage) }),
    detail:
      attendance.heldCount === 0
        ? t('booking.checks.noLessonsHeld')
        : t('booking.checks.attendanceDetail', {
            ...attendance,
            required: session.minAttendancePct,
          }),
  };
}

function describeWindow({ offer, isPassed, t, locale }: DescriptionInput): RequirementText {
  const date = formatDate(offer.session.bookingClosesAt, 'shortDateTime', locale);
  return {
    title: t(`booking.checks.window.${getBookingWindowState(offer.session, offer.now)}`),
    detail: isPassed
      ? t('booking.checks.openUntil', { date })
      : describeBookingRefusal('window', offer, locale),
  };
}

function describeSeats({
  offer: { session, availability, bookingId },
  t,
}: DescriptionInput): RequirementText {
  const count = countSeatsLeft(session, availability);
  const availabilityTitle =
    count > 0 ? t('booking.checks.seatsLeft', { count }) : t('booking.noSeats');
  return {
    title: bookingId ? t('booking.checks.ownSeat') : availabilityTitle,
    detail: t('booking.checks.seatsTaken', {
      takenCount: availability.takenSeatNumbers.length,
      seats: session.seats,
    }),
  };
}

function describeOtherBooking({
  offer: { bookedSession },
  isPassed,
  t,
  locale,
}: DescriptionInput): RequirementText {
  const date = bookedSession && formatDate(bookedSession.startsAt, 'shortDate', locale);
  return {
    title: isPassed
      ? t('booking.checks.noOtherBooking')
      : t('booking.checks.otherBooking', { date }),
    detail: t('booking.checks.oneAtATime'),
  };
}

const DESCRIBERS = {
  not_enrolled: describeEnrolment,
  already_passed: describeEnrolment,
  prereq: describePrerequisites,
  attendance: describeAttendance,
  window: describeWindow,
  no_seats: describeSeats,
  duplicate: describeOtherBooking,
};

/** Returns the six checks, worded with the student's own figures. */
export function useRequirements(offer: ExamOffer): Requirement[] {
  const { t } = useTranslation();
  const locale = useLocale();
  return evaluateBookingChecks(offer).map(({ code, isPassed: isCheckPassed }) => {
    // A booking in this very exam session fails checks 5 and 6, but is no obstacle to show.
    const isPassed =
      isCheckPassed || (offer.bookingId !== null && ['no_seats', 'duplicate'].includes(code));
    return { code, isPassed, ...DESCRIBERS[code]({ offer, isPassed, t, locale }) };
  });
}
