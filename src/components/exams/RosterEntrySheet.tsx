import type { RosterEntry } from '@cavalletto/domain/exams/roster';
import { hasExamStarted } from '@cavalletto/domain/exams/sessionPhase';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCallable } from '../../hooks/common/useCallable';
import { useFormatDate } from '../../hooks/common/useFormatDate';
import { useNow } from '../../hooks/common/useNow';
import { Button } from '../ui/Button';
import { ConfirmationSheet } from '../ui/ConfirmationSheet';
import { Sheet } from '../ui/Sheet';
import { type EntrySheetProps, OutcomeSheet } from './OutcomeSheet';
import { ReasonSheet } from './ReasonSheet';

type Step = 'menu' | 'earlyOutcome' | 'outcome' | 'cancellation';

interface CancellationSheetProps {
  entry: RosterEntry;
  onClose: () => void;
}

function CancellationSheet({ entry, onClose }: CancellationSheetProps): ReactNode {
  const { t } = useTranslation();
  const submission = useCallable('cancelStudentBooking');
  return (
    <ReasonSheet
      action="cancelBooking"
      message={t('examManagement.cancelBooking.message', { name: entry.student.fullName })}
      target={{ bookingId: entry.booking.id }}
      submission={submission}
      onClose={onClose}
    />
  );
}

/** What the office can do with one booking. Before the exam, an outcome needs a confirmation. */
export function RosterEntrySheet(props: EntrySheetProps): ReactNode {
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  const now = useNow();
  const { roster, entry, onSelectEntry } = props;
  const [step, setStep] = useState<Step>(hasExamStarted(roster.session, now) ? 'outcome' : 'menu');
  const closeSheet = (): void => onSelectEntry(null);

  switch (step) {
    case 'menu':
      return (
        <Sheet
          overline={t('examManagement.roster.bookedOn', {
            date: formatDate(entry.booking.createdAt, 'dayMonthTime'),
          })}
          title={entry.student.fullName}
          onClose={closeSheet}
        >
          <Button
            variant="tinted"
            icon="ribbon-outline"
            label={t('examManagement.outcome.record')}
            onPress={() => setStep('earlyOutcome')}
          />
          <Button
            variant="dangerTinted"
            icon="close-circle-outline"
            label={t('examManagement.cancelBooking.action')}
            onPress={() => setStep('cancellation')}
          />
        </Sheet>
      );
    case 'earlyOutcome':
      return (
        <ConfirmationSheet
          title={t('examManagement.earlyOutcome.title')}
          message={t('examManagement.earlyOutcome.message', {
            date: formatDate(roster.session.startsAt, 'shortDateTime'),
          })}
          confirmLabel={t('examManagement.earlyOutcome.action')}
          isDestructive={false}
          onConfirm={() => setStep('outcome')}
          onClose={closeSheet}
        />
      );
    case 'outcome':
      return <OutcomeSheet {...props} onCancelBooking={() => setStep('cancellation')} />;
    case 'cancellation':
      return <CancellationSheet entry={entry} onClose={closeSheet} />;
  }
}
