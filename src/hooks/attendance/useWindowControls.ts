import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../contexts/ToastContext';
import { useCallable } from '../common/useCallable';
import type { SubmissionStatus } from '../common/useSubmission';

export interface WindowControls {
  opening: SubmissionStatus;
  closing: SubmissionStatus;
  /** Opens the window, or replaces its expired code. */
  requestCode: () => Promise<void>;
  closeWindow: () => Promise<void>;
}

/** Opens and closes a lesson's attendance window. The code itself arrives through a listener. */
export function useWindowControls(lessonId: string, shouldOpenOnMount: boolean): WindowControls {
  const { t } = useTranslation();
  const showToast = useToast();
  const opening = useCallable('openAttendance');
  const closing = useCallable('closeAttendance');

  async function requestCode(): Promise<void> {
    // A rotation that arrived after the close would open the window again.
    if (!closing.isSubmitting) await opening.submit({ lessonId });
  }

  async function closeWindow(): Promise<void> {
    const result = await closing.submit({ lessonId });
    if (!result.ok) return;
    opening.clearFailure();
    showToast(t('attendance.window.closed'));
  }

  const requestFirstCode = useEffectEvent(requestCode);
  useEffect(() => {
    if (shouldOpenOnMount) void requestFirstCode();
  }, [shouldOpenOnMount]);

  return { opening, closing, requestCode, closeWindow };
}
