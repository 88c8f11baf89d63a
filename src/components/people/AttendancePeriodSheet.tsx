import { addDays } from '@cavalletto/domain/common/time';
import { peopleCallables } from '@cavalletto/domain/people/callables';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../contexts/ToastContext';
import { useCallable } from '../../hooks/common/useCallable';
import { useSubmitForm } from '../../hooks/common/useSubmitForm';
import { AppText } from '../ui/AppText';
import { DateTimeField } from '../ui/form/DateTimeField';
import { Sheet } from '../ui/Sheet';
import { SubmitButton } from '../ui/SubmitButton';
import type { EnrolmentSheetProps } from './enrolmentSheetProps';

export function AttendancePeriodSheet({
  enrolment,
  module,
  onClose,
}: EnrolmentSheetProps): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const form = useSubmitForm({
    schema: peopleCallables.setAttendancePeriod.input,
    defaultValues: {
      enrolmentId: enrolment.id,
      firstDayAt: enrolment.attendanceStartsAt,
      lastDayAt: addDays(enrolment.attendanceEndsAt, -1),
    },
    submission: useCallable('setAttendancePeriod'),
    onSaved: () => {
      showToast(t('people.period.done'));
      onClose();
    },
  });
  return (
    <Sheet
      overline={module.title}
      title={t('people.period.title')}
      onClose={onClose}
      footer={<SubmitButton status={form} label={t('common.save')} onPress={form.submitForm} />}
    >
      <AppText color="textSecondary">{t('people.period.message')}</AppText>
      <DateTimeField
        control={form.control}
        name="firstDayAt"
        mode="date"
        label={t('people.period.firstDay')}
      />
      <DateTimeField
        control={form.control}
        name="lastDayAt"
        mode="date"
        label={t('people.period.lastDay')}
      />
    </Sheet>
  );
}
