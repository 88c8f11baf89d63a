import { pickLessonFields } from '@cavalletto/domain/calendar/lessonChanges';
import type { Lesson } from '@cavalletto/domain/calendar/types';
import {
  callableContracts,
  type CallableInput,
  type CallableRequest,
} from '@cavalletto/domain/callables';
import { parseAcademyTime } from '@cavalletto/domain/common/time';
import type { Module } from '@cavalletto/domain/modules/types';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../contexts/ToastContext';
import { useCallable } from '../common/useCallable';
import { type SubmitForm, useSubmitForm } from '../common/useSubmitForm';

const DEFAULT_CLOCK_TIMES = { start: '09:00', end: '11:00' };

/** An id is empty until its record is chosen. */
export type LessonFormValues = CallableRequest<'saveLesson'>;

export type LessonSubmitForm = SubmitForm<LessonFormValues, CallableInput<'saveLesson'>>;

export interface LessonFormSource {
  /** Null for a new lesson, which starts from `module` and `dateKey`. */
  lesson: Lesson | null;
  module: Module | null;
  dateKey: string;
}

function buildDefaultValues({ lesson, module, dateKey }: LessonFormSource): LessonFormValues {
  const fields = lesson ?? {
    moduleId: module?.id ?? '',
    teacherId: module?.teacherId ?? '',
    roomId: '',
    type: 'lesson',
    startsAt: parseAcademyTime(dateKey, DEFAULT_CLOCK_TIMES.start),
    endsAt: parseAcademyTime(dateKey, DEFAULT_CLOCK_TIMES.end),
  };
  return {
    ...pickLessonFields(fields),
    id: lesson?.id ?? randomUUID(),
    expectedUpdatedAt: lesson?.updatedAt ?? null,
    changeNote: lesson?.changeNote ?? '',
    scope: 'single',
    recurrence: null,
  };
}

export function useLessonForm(source: LessonFormSource): LessonSubmitForm {
  const { t } = useTranslation();
  const showToast = useToast();
  const [defaultValues] = useState(() => buildDefaultValues(source));
  return useSubmitForm({
    schema: callableContracts.saveLesson.input,
    defaultValues,
    submission: useCallable('saveLesson'),
    onSaved: () => showToast(t(source.lesson ? 'calendar.form.saved' : 'calendar.form.added')),
  });
}
