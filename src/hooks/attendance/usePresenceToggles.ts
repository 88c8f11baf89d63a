import { type Attendee, isPresent } from '@cavalletto/domain/attendance/attendees';
import { omit } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../contexts/ServicesContext';
import { useToast } from '../../contexts/ToastContext';
import { playRefusalHaptic } from '../../services/device/haptics';
import { callFunction } from '../../services/firebase/callFunction';

interface PresenceToggles {
  /** True from a toggle until the listener delivers the new record, or the request fails. */
  isSaving: (attendee: Attendee) => boolean;
  togglePresence: (attendee: Attendee) => Promise<void>;
}

function getRecordVersion({ record }: Attendee): number {
  return record?.recordedAt ?? 0;
}

/** A teacher's toggles. `useCallable` allows one request at a time, and a roll call is faster. */
export function usePresenceToggles(lessonId: string): PresenceToggles {
  const { t } = useTranslation();
  const { backend } = useServices();
  const showToast = useToast();
  const [replacedVersions, setReplacedVersions] = useState<Record<string, number>>({});

  function isSaving(attendee: Attendee): boolean {
    return replacedVersions[attendee.student.id] === getRecordVersion(attendee);
  }

  async function togglePresence(attendee: Attendee): Promise<void> {
    if (isSaving(attendee)) return;
    const { id, fullName } = attendee.student;
    setReplacedVersions((versions) => ({ ...versions, [id]: getRecordVersion(attendee) }));

    const input = { lessonId, studentIds: [id], present: !isPresent(attendee) };
    const result = await callFunction(backend, 'markAttendance', input).catch(() => null);
    if (result?.ok) return;

    setReplacedVersions((versions) => omit(versions, [id]));
    playRefusalHaptic();
    showToast(result?.message ?? t('attendance.marking.failed', { name: fullName }), 'danger');
  }

  return { isSaving, togglePresence };
}
