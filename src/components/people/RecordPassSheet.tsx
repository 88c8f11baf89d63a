import { createPassFormSchema } from '@cavalletto/domain/people/enrolmentRules';
import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../contexts/ToastContext';
import { useCallable } from '../../hooks/common/useCallable';
import { useNow } from '../../hooks/common/useNow';
import { useSubmitForm } from '../../hooks/common/useSubmitForm';
import { GradeGrid } from '../exams/GradeGrid';
import { AppText } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { DateTimeField } from '../ui/form/DateTimeField';
import { TextField } from '../ui/form/TextField';
import { Sheet } from '../ui/Sheet';
import { SubmitButton } from '../ui/SubmitButton';
import type { EnrolmentSheetProps } from './enrolmentSheetProps';
import { ReservationWarning } from './ReservationWarning';

/** Marks `enrolment` as passed without an exam session or, if it already is, corrects that pass. */
export function RecordPassSheet({
  enrolment,
  module,
  studentName,
  onClose,
}: EnrolmentSheetProps): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const now = useNow();
  // Fixed at opening: the listener can deliver the new pass before the callable replies.
  const [isCorrection] = useState(enrolment.state === 'passed');
  const form = useSubmitForm({
    schema: createPassFormSchema(module, now),
    defaultValues: {
      enrolmentId: enrolment.id,
      grade: module.isGraded ? enrolment.grade : null,
      passedAt: enrolment.passedAt ?? now,
      reason: isCorrection ? '' : null,
    },
    submission: useCallable('recordPass'),
    onSaved: () => {
      showToast(t(isCorrection ? 'people.pass.corrected' : 'people.pass.done'));
      onClose();
    },
  });
  const grade = useController({ control: form.control, name: 'grade' });

  return (
    <Sheet
      overline={t(isCorrection ? 'people.pass.correct' : 'people.pass.action')}
      title={studentName}
      onClose={onClose}
      footer={
        <SubmitButton
          status={form}
          label={t(isCorrection ? 'people.pass.confirmCorrection' : 'people.pass.confirm')}
          onPress={form.submitForm}
        />
      }
    >
      {module.isGraded && <GradeGrid value={grade.field.value} onChange={grade.field.onChange} />}
      {grade.fieldState.error && (
        <AppText role="alert" variant="caption" color="danger">
          {grade.fieldState.error.message}
        </AppText>
      )}
      <DateTimeField
        control={form.control}
        name="passedAt"
        mode="date"
        label={t('people.pass.date')}
      />
      {isCorrection ? (
        <TextField control={form.control} name="reason" label={t('common.fields.reason')} />
      ) : (
        <Banner
          tone="primary"
          icon="ribbon-outline"
          message={t('people.pass.consequence', { module: module.title, count: module.credits })}
        />
      )}
      <ReservationWarning enrolment={enrolment} />
    </Sheet>
  );
}
