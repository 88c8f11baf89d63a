import { getExamResult, OUTCOMES, requiresGrade } from '@cavalletto/domain/exams/outcome';
import {
  findNextPendingEntry,
  type Roster,
  type RosterEntry,
} from '@cavalletto/domain/exams/roster';
import { isEqual } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../contexts/LocaleContext';
import { useToast } from '../../contexts/ToastContext';
import { useOutcomeForm } from '../../hooks/exams/useOutcomeForm';
import { formatResult } from '../../services/exams/formatResult';
import { Button } from '../ui/Button';
import { TextField } from '../ui/form/TextField';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Sheet } from '../ui/Sheet';
import { SubmitButton } from '../ui/SubmitButton';
import { GradeGrid } from './GradeGrid';
import { OutcomeEffect } from './OutcomeEffect';
import { OutcomeHistory } from './OutcomeHistory';

export interface EntrySheetProps {
  roster: Roster;
  /** The entry as it was when selected, so that its live update does not alter the open sheet. */
  entry: RosterEntry;
  /** Null closes the sheet. */
  onSelectEntry: (entry: RosterEntry | null) => void;
}

export function OutcomeSheet({
  roster: { module, entries },
  entry: { student, booking },
  onSelectEntry,
  onCancelBooking,
}: EntrySheetProps & { onCancelBooking: () => void }): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const showToast = useToast();
  const storedResult = getExamResult(booking);
  const nextEntry = storedResult ? undefined : findNextPendingEntry(entries, booking.id);
  const form = useOutcomeForm(booking, (savedResult) => {
    showToast(`${student.fullName}: ${formatResult(savedResult, locale)}`);
    onSelectEntry(nextEntry ?? null);
  });
  const { outcome, grade } = form.result;
  const isGradeRequired = requiresGrade(outcome, module);
  const saveLabel = nextEntry ? t('examManagement.outcome.saveAndNext') : t('common.save');

  return (
    <Sheet
      overline={t('examManagement.outcome.overline', {
        position: entries.findIndex((entry) => entry.booking.id === booking.id) + 1,
        total: entries.length,
      })}
      title={student.fullName}
      onClose={() => onSelectEntry(null)}
      footer={
        <>
          {storedResult && (
            <TextField
              control={form.control}
              name="reason"
              label={t('examManagement.outcome.reason')}
            />
          )}
          <SubmitButton
            status={form}
            label={storedResult ? t('examManagement.outcome.saveCorrection') : saveLabel}
            isDisabled={(isGradeRequired && grade === null) || isEqual(form.result, storedResult)}
            onPress={form.submitForm}
          />
          {!storedResult && (
            <Button
              isCompact
              variant="dangerText"
              label={t('examManagement.cancelBooking.action')}
              isDisabled={form.isSubmitting}
              onPress={onCancelBooking}
            />
          )}
        </>
      }
    >
      <SegmentedControl
        options={OUTCOMES.map((value) => ({ value, label: t(`examManagement.outcomes.${value}`) }))}
        value={outcome}
        onChange={(value) => form.setResult({ outcome: value, grade: null })}
      />
      {isGradeRequired && (
        <GradeGrid value={grade} onChange={(value) => form.setResult({ outcome, grade: value })} />
      )}
      <OutcomeEffect outcome={outcome} booking={booking} module={module} />
      {storedResult && <OutcomeHistory bookingId={booking.id} />}
    </Sheet>
  );
}
