import { buildCalendarEntry } from '@cavalletto/domain/exams/calendarEntry';
import { buildExamEvent } from '@cavalletto/domain/exams/examNotices';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../contexts/LocaleContext';
import { useServices } from '../../contexts/ServicesContext';
import { useToast } from '../../contexts/ToastContext';
import type { BookedExam } from '../exams/useBookedExams';

/** Opens the system's event editor for a booked exam, and reports the result in a toast. */
export function useAddToCalendar(): (exam: BookedExam) => Promise<void> {
  const { t } = useTranslation();
  const { calendar } = useServices();
  const locale = useLocale();
  const showToast = useToast();
  // iOS throws when a double tap opens a second editor.
  const isEditorOpen = useRef(false);

  return async (exam) => {
    if (isEditorOpen.current) return;
    isEditorOpen.current = true;
    const entry = buildCalendarEntry(buildExamEvent(exam.booking.id, exam, false), locale);
    const result = await calendar.addEntry(entry).catch(() => 'failed' as const);
    isEditorOpen.current = false;

    if (result === 'closed') return;
    showToast(t(`settings.calendar.${result}`), result === 'saved' ? 'success' : 'danger');
  };
}
