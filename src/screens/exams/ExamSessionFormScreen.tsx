import type { ExamSession } from '@cavalletto/domain/exams/types';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ModuleField, RoomField } from '../../components/modules/CatalogueFields';
import { Banner } from '../../components/ui/Banner';
import { DateTimeField } from '../../components/ui/form/DateTimeField';
import { FieldRow } from '../../components/ui/form/FieldRow';
import { FormScreen } from '../../components/ui/form/FormScreen';
import { RecordLoader } from '../../components/ui/form/RecordLoader';
import { IntegerField } from '../../components/ui/form/TextField';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { type ExamSessionForm, useExamSessionForm } from '../../hooks/exams/useExamSessionForm';
import type { StackScreenProps } from '../../navigation/types';

interface DateAndTimeFieldsProps {
  control: ExamSessionForm['control'];
  name: 'startsAt' | 'bookingOpensAt' | 'bookingClosesAt';
  onChange?: (value: number, previousValue: number) => void;
}

function DateAndTimeFields(props: DateAndTimeFieldsProps): ReactNode {
  const { t } = useTranslation();
  const dateLabel = t(`examManagement.form.${props.name}.date`);
  const timeLabel = t(`examManagement.form.${props.name}.time`);
  return (
    <FieldRow>
      <DateTimeField {...props} mode="date" dateStyle="dayMonthYear" label={dateLabel} />
      <DateTimeField {...props} mode="time" isErrorVisible={false} label={timeLabel} />
    </FieldRow>
  );
}

interface SessionFormProps {
  stored: ExamSession | null;
  moduleId: string | undefined;
  title: string;
}

function SessionForm({ stored, moduleId, title }: SessionFormProps): ReactNode {
  const { t } = useTranslation();
  const form = useExamSessionForm(stored, moduleId);
  const { control, bookedCount, notifiedCount, overfilledRoom } = form;
  const hasBookings = bookedCount > 0;
  return (
    <FormScreen
      form={form}
      overline={t('examManagement.title')}
      title={title}
      submitLabel={stored ? t('common.save') : t('examManagement.form.publish')}
      footerNote={
        notifiedCount === null
          ? undefined
          : t('examManagement.form.notified', { count: notifiedCount })
      }
    >
      <ModuleField
        control={control}
        name="moduleId"
        isDisabled={hasBookings}
        hint={hasBookings ? t('examManagement.form.moduleLocked') : undefined}
      />
      <DateAndTimeFields control={control} name="startsAt" onChange={form.applySuggestedDeadline} />
      <RoomField control={control} name="roomId" onChange={form.applyRoomCapacity} />
      <FieldRow>
        <IntegerField
          control={control}
          name="seats"
          label={t('examManagement.form.seats')}
          hint={hasBookings ? t('examManagement.roster.booked', { count: bookedCount }) : undefined}
        />
        <IntegerField
          control={control}
          name="minAttendancePct"
          label={t('examManagement.form.minAttendance')}
          hint={t('examManagement.form.minAttendanceHint')}
        />
      </FieldRow>
      {overfilledRoom && (
        <Banner
          tone="warning"
          title={t('examManagement.form.roomCapacity', {
            room: overfilledRoom.name,
            capacity: overfilledRoom.capacity,
          })}
          message={t('examManagement.form.canStillSave')}
        />
      )}
      <SectionHeader title={t('examManagement.form.window')} />
      <DateAndTimeFields control={control} name="bookingOpensAt" />
      <DateAndTimeFields control={control} name="bookingClosesAt" />
      {form.isDeadlinePast && (
        <Banner tone="neutral" message={t('examManagement.form.deadlinePast')} />
      )}
    </FormScreen>
  );
}

export function ExamSessionFormScreen({ route }: StackScreenProps<'ExamSessionForm'>): ReactNode {
  const { t } = useTranslation();
  const { sessionId, moduleId } = route.params ?? {};
  const title = t(sessionId ? 'examManagement.form.editTitle' : 'examManagement.newSession');
  return (
    <RecordLoader collection="examSessions" id={sessionId} title={title}>
      {(stored) => <SessionForm stored={stored} moduleId={moduleId} title={title} />}
    </RecordLoader>
  );
}
