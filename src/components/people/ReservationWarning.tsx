import type { Enrolment } from '@cavalletto/domain/study-plan/types';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../ui/Banner';

/** Names the booking or waiting list entry that ends with `enrolment`, if it has one. */
export function ReservationWarning({ enrolment }: { enrolment: Enrolment }): ReactNode {
  const { t } = useTranslation();
  if (!enrolment.activeBookingId && !enrolment.activeWaitlistEntryId) return null;
  const consequence = enrolment.activeBookingId ? 'cancelsBooking' : 'endsWait';
  return <Banner tone="warning" message={t(`people.enrolment.${consequence}`)} />;
}
