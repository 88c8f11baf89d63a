import { DAYS_PER_WEEK, listWeeklyRepeats } from '@cavalletto/domain/calendar/series';
import type { WeeklyRecurrence } from '@cavalletto/domain/calendar/types';
import { MAX_SERIES_LESSON_COUNT } from '@cavalletto/domain/common/limits';
import { addDays } from '@cavalletto/domain/common/time';
import { xor } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { LessonFormValues, LessonSubmitForm } from '../../hooks/calendar/useLessonForm';
import { DateTimeField } from '../ui/form/DateTimeField';
import { RowGroup } from '../ui/RowGroup';
import { SectionHeader } from '../ui/SectionHeader';
import { SwitchRow } from '../ui/SwitchRow';
import { SeriesDateGrid } from './SeriesDateGrid';
import { useController } from 'react-hook-form';

/** With the first lesson, a term of 12 weeks. */
const DEFAULT_REPEAT_COUNT = 11;
/** A series has at most 60 lessons and 60 skipped dates, so a longer grid could not be saved. */
const MAX_LISTED_REPEAT_COUNT = 2 * MAX_SERIES_LESSON_COUNT;

interface RecurrenceFieldsProps {
  form: LessonSubmitForm;
  values: LessonFormValues;
}

export function RecurrenceFields({ form: { control }, values }: RecurrenceFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'recurrence' });
  const { recurrence } = values;
  const repeats = recurrence ? listWeeklyRepeats(values, recurrence.untilAt) : [];

  function setRecurrence(newRecurrence: WeeklyRecurrence | null): void {
    field.onChange(newRecurrence);
  }

  function toggleRecurrence(isWeekly: boolean): void {
    const untilAt = addDays(values.startsAt, DEFAULT_REPEAT_COUNT * DAYS_PER_WEEK);
    setRecurrence(isWeekly ? { untilAt, skippedDateKeys: [] } : null);
  }

  return (
    <>
      <RowGroup>
        <SwitchRow
          title={t('calendar.form.repeatWeekly')}
          value={Boolean(recurrence)}
          onChange={toggleRecurrence}
        />
      </RowGroup>
      {recurrence && (
        <DateTimeField
          control={control}
          name="recurrence.untilAt"
          mode="date"
          label={t('calendar.fields.until')}
        />
      )}
      {recurrence && repeats.length > 0 && (
        <>
          <SectionHeader title={t('calendar.form.repeats')} caption={t('calendar.form.skipHint')} />
          <SeriesDateGrid
            repeats={repeats.slice(0, MAX_LISTED_REPEAT_COUNT)}
            skippedDateKeys={recurrence.skippedDateKeys}
            onToggle={(dateKey) =>
              setRecurrence({
                ...recurrence,
                skippedDateKeys: xor(recurrence.skippedDateKeys, [dateKey]),
              })
            }
          />
        </>
      )}
    </>
  );
}
