import { isPastDeadline } from '@cavalletto/domain/exams/bookingChecks';
import type { ExamSession } from '@cavalletto/domain/exams/types';
import { useTranslation } from 'react-i18next';
import { useFormatDate } from '../common/useFormatDate';
import { useIsOnline } from '../common/useIsOnline';
import { useNow } from '../common/useNow';

interface CancellationState {
  canCancel: boolean;
  /** The deadline, or the reason why the booking cannot be cancelled. */
  explanation: string;
}

export function useCancellationState(session: ExamSession): CancellationState {
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  const isOnline = useIsOnline();
  const now = useNow([session.bookingClosesAt]);
  const date = formatDate(session.bookingClosesAt, 'shortDateTime');

  if (isPastDeadline(session, now))
    return { canCancel: false, explanation: t('booking.cancellation.closed', { date }) };
  if (!isOnline) return { canCancel: false, explanation: t('booking.cancellation.offline') };
  return { canCancel: true, explanation: t('booking.cancellation.until', { date }) };
}
