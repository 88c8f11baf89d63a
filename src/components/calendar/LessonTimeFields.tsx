import { parseAcademyTime, toClockTime, toDateKey } from '@cavalletto/domain/common/time';
import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { LessonSubmitForm } from '../../hooks/calendar/useLessonForm';
import { DateTimeField } from '../ui/form/DateTimeField';
import { FieldRow } from '../ui/form/FieldRow';

export function LessonTimeFields({
  form: { control, getValues, setValue },
}: {
  form: LessonSubmitForm;
}): ReactNode {
  const { t } = useTranslation();
  const { isSubmitted } = useFormState({ control });

  function setEnd(endsAt: number): void {
    setValue('endsAt', endsAt, { shouldDirty: true, shouldValidate: isSubmitted });
  }

  function keepDuration(startsAt: number, previousStartsAt: number): void {
    setEnd(getValues('endsAt') + startsAt - previousStartsAt);
  }

  // A late start can have pushed the end past midnight, and the form shows only one date.
  function keepEndOnStartDay(endsAt: number): void {
    setEnd(parseAcademyTime(toDateKey(getValues('startsAt')), toClockTime(endsAt)));
  }

  return (
    <>
      <DateTimeField
        control={control}
        name="startsAt"
        mode="date"
        label={t('calendar.fields.date')}
        onChange={keepDuration}
      />
      <FieldRow>
        <DateTimeField
          control={control}
          name="startsAt"
          mode="time"
          label={t('calendar.fields.start')}
          isErrorVisible={false}
          onChange={keepDuration}
        />
        <DateTimeField
          control={control}
          name="endsAt"
          mode="time"
          label={t('calendar.fields.end')}
          onChange={keepEndOnStartDay}
        />
      </FieldRow>
    </>
  );
}
