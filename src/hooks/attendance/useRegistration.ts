import { isRegistrationOpen } from '@cavalletto/domain/attendance/access';
import { CODE_LENGTH, extractCodeDigits } from '@cavalletto/domain/attendance/code';
import type { Lesson } from '@cavalletto/domain/calendar/types';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { playSuccessHaptic } from '../../services/device/haptics';
import { useCallable } from '../common/useCallable';
import type { SubmissionStatus } from '../common/useSubmission';
import type { OwnAttendance } from './useOwnAttendance';

/** A state in which no code can succeed. Each is also a key of `attendanceMessages`. */
export type RegistrationRefusal = 'notEnrolled' | 'markedAbsent' | 'blocked' | 'closed';

export interface Registration {
  code: string;
  status: SubmissionStatus;
  /** True once the server has accepted `code`. */
  isAccepted: boolean;
  isCodeInvalid: boolean;
  canSubmit: boolean;
  changeCode: (text: string) => void;
  submitCode: () => Promise<void>;
}

export function useRegistration(lessonId: string): Registration {
  const { t } = useTranslation();
  const submission = useCallable('registerAttendance');
  const [code, setCode] = useState('');
  const [isAccepted, setIsAccepted] = useState(false);
  const isCodeInvalid = submission.failure?.code === 'invalid_code';
  // Sending a refused code again would only use up one of the five attempts.
  const canSubmit = code.length === CODE_LENGTH && !isCodeInvalid;

  function changeCode(text: string): void {
    if (submission.isSubmitting) return;
    // Digits typed or pasted after a refused code start a new one.
    const newText = isCodeInvalid && text.startsWith(code) ? text.slice(code.length) : text;
    setCode(extractCodeDigits(newText));
    submission.clearFailure();
  }

  async function submitCode(): Promise<void> {
    if (!canSubmit) return;
    const result = await submission.submit({ lessonId, code });
    if (!result.ok) return;
    setIsAccepted(true);
    playSuccessHaptic();
    AccessibilityInfo.announceForAccessibility(t('attendance.register.done'));
  }

  return { code, status: submission, isAccepted, isCodeInvalid, canSubmit, changeCode, submitCode };
}

export function getRegistrationStep(
  { isAccepted, status }: Registration,
  lesson: Lesson,
  ownAttendance: OwnAttendance | null,
): 'entry' | 'done' | RegistrationRefusal {
  if (!ownAttendance) return 'notEnrolled';
  if (ownAttendance.record) return ownAttendance.record.present ? 'done' : 'markedAbsent';
  if (isAccepted) return 'done';
  if (status.failure?.code === 'blocked') return 'blocked';
  return isRegistrationOpen(lesson) ? 'entry' : 'closed';
}
