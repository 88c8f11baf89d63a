import { LESSON_TYPE_LABELS } from '@cavalletto/domain/calendar/describeLesson';
import { listOccurrences } from '@cavalletto/domain/calendar/series';
import { LESSON_TYPES } from '@cavalletto/domain/calendar/types';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../contexts/LocaleContext';
import {
  type LessonFormSource,
  type LessonFormValues,
  useLessonForm,
} from '../../hooks/calendar/useLessonForm';
import { useRecipientSummary } from '../../hooks/calendar/useRecipientSummary';
import { useLiveQuery } from '../../hooks/common/useLiveQuery';
import { queryCatalogue } from '../../services/modules/catalogueQueries';
import { ModuleField, RoomField, TeacherField } from '../modules/CatalogueFields';
import { FormScreen } from '../ui/form/FormScreen';
import { SegmentedField } from '../ui/form/SegmentedField';
import { TextField } from '../ui/form/TextField';
import { LessonTimeFields } from './LessonTimeFields';
import { OverlapWarning } from './OverlapWarning';
import { RecurrenceFields } from './RecurrenceFields';
import { ScopeField } from './ScopeField';

export function LessonForm(source: LessonFormSource): ReactNode {
  const { t } = useTranslation();
  const typeLabels = LESSON_TYPE_LABELS[useLocale()];
  const { lesson } = source;
  const form = useLessonForm(source);
  const { control } = form;
  // The library types watched values as partial, but each field has a default value.
  const values = useWatch({ control }) as LessonFormValues;
  const modules = useLiveQuery(queryCatalogue('modules')).data;
  const recipientSummary = useRecipientSummary(lesson ? [lesson, values] : []);
  const purpose = t(lesson ? 'calendar.form.editLesson' : 'calendar.form.newLesson');
  const moduleTitle = modules?.find(({ id }) => id === values.moduleId)?.title;
  const lessonCount = listOccurrences(values, values.recurrence ?? null).length;

  function selectModuleTeacher(moduleId: string): void {
    const teacherId = modules?.find(({ id }) => id === moduleId)?.teacherId;
    if (teacherId)
      form.setValue('teacherId', teacherId, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <FormScreen
      form={form}
      title={moduleTitle ?? purpose}
      overline={moduleTitle ? purpose : t('common.tabs.Calendar')}
      submitLabel={
        lesson ? t('calendar.form.saveChange') : t('calendar.form.add', { count: lessonCount })
      }
      footerNote={lesson && form.isDirty ? recipientSummary : undefined}
    >
      <SegmentedField
        control={control}
        name="type"
        options={LESSON_TYPES.map((value) => ({ value, label: typeLabels[value] }))}
      />
      <ModuleField control={control} name="moduleId" onChange={selectModuleTeacher} />
      <TeacherField control={control} name="teacherId" />
      <OverlapWarning field="teacherId" values={values} lesson={lesson} />
      <RoomField control={control} name="roomId" />
      <OverlapWarning field="roomId" values={values} lesson={lesson} />
      <LessonTimeFields form={form} />
      {lesson ? (
        <TextField control={control} name="changeNote" label={t('calendar.fields.changeNote')} />
      ) : (
        <RecurrenceFields form={form} values={values} />
      )}
      {Boolean(lesson?.seriesId) && <ScopeField control={control} name="scope" />}
    </FormScreen>
  );
}
