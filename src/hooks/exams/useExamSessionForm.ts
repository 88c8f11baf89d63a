import type { CallableInput } from '@cavalletto/domain/callables';
import { MAX_SEAT_COUNT } from '@cavalletto/domain/common/limits';
import { examManagementCallables } from '@cavalletto/domain/exams/managementCallables';
import {
  isExamMoved,
  suggestDeadline,
  suggestSchedule,
} from '@cavalletto/domain/exams/sessionSchedule';
import type { ExamSession } from '@cavalletto/domain/exams/types';
import type { Room } from '@cavalletto/domain/modules/types';
import { randomUUID } from 'expo-crypto';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../contexts/ToastContext';
import { queryCatalogue } from '../../services/modules/catalogueQueries';
import { useCallable } from '../common/useCallable';
import { useLiveQuery } from '../common/useLiveQuery';
import { useNow } from '../common/useNow';
import { useRecord } from '../common/useRecords';
import { type SubmitForm, useSubmitForm } from '../common/useSubmitForm';

const DEFAULT_MIN_ATTENDANCE_PCT = 80;

type Values = CallableInput<'saveExamSession'>;

export interface ExamSessionForm extends SubmitForm<Values, Values> {
  bookedCount: number;
  /** Students who are told about the edit. Null while the time and room are unchanged. */
  notifiedCount: number | null;
  /** The selected room, when it holds fewer people than `seats`. */
  overfilledRoom: Room | null;
  isDeadlinePast: boolean;
  /** Moves the deadline of a new exam session with its date, unless the user has set it. */
  applySuggestedDeadline: (startsAt: number, previousStartsAt: number) => void;
  /** Fills an empty seat count with the capacity of the room. */
  applyRoomCapacity: (roomId: string) => void;
}

export function useExamSessionForm(stored: ExamSession | null, moduleId = ''): ExamSessionForm {
  const { t } = useTranslation();
  const showToast = useToast();
  const now = useNow();
  const rooms = useLiveQuery(queryCatalogue('rooms')).data;
  const availability = useRecord('seatAvailability', stored?.id, 'never').data;
  const form = useSubmitForm({
    schema: examManagementCallables.saveExamSession.input,
    defaultValues: stored
      ? { ...stored, expectedUpdatedAt: stored.updatedAt }
      : {
          ...suggestSchedule(now),
          id: randomUUID(),
          expectedUpdatedAt: null,
          moduleId,
          roomId: '',
          seats: undefined,
          minAttendancePct: DEFAULT_MIN_ATTENDANCE_PCT,
        },
    submission: useCallable('saveExamSession'),
    onSaved: () => showToast(t('examManagement.form.saved')),
  });
  const [roomId, seats, startsAt, bookingClosesAt] = useWatch({
    control: form.control,
    name: ['roomId', 'seats', 'startsAt', 'bookingClosesAt'],
  });
  const findRoom = (id: string): Room | undefined => rooms?.find((room) => room.id === id);
  const room = findRoom(roomId);
  const isMoved = stored !== null && isExamMoved(stored, { roomId, startsAt });

  function applySuggestedDeadline(newStartsAt: number, previousStartsAt: number): void {
    if (stored || bookingClosesAt !== suggestDeadline(previousStartsAt, now)) return;
    form.setValue('bookingClosesAt', suggestDeadline(newStartsAt, now));
  }

  function applyRoomCapacity(newRoomId: string): void {
    const capacity = findRoom(newRoomId)?.capacity;
    if (seats || !capacity) return;
    form.setValue('seats', Math.min(capacity, MAX_SEAT_COUNT), { shouldValidate: true });
  }

  return {
    ...form,
    bookedCount: availability?.takenSeatNumbers.length ?? 0,
    notifiedCount: isMoved ? (availability?.activeBookingCount ?? 0) : null,
    overfilledRoom: room && seats > room.capacity ? room : null,
    isDeadlinePast: bookingClosesAt < now,
    applySuggestedDeadline,
    applyRoomCapacity,
  };
}
