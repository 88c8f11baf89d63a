import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SETUP_STEPS, type SetupStep } from '../../services/calendar/setupQueries';
import { Badge } from '../ui/Badge';
import type { IconName } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { StatusIcon } from '../ui/StatusIcon';

const STEP_ICONS: Record<SetupStep, IconName> = {
  room: 'location-outline',
  teacher: 'person-outline',
  module: 'book-outline',
  student: 'school-outline',
  enrolment: 'link-outline',
  lesson: 'calendar-outline',
};

export function SetupChecklist({ completedSteps }: { completedSteps: SetupStep[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const nextStep = SETUP_STEPS.find((step) => !completedSteps.includes(step));
  const formOpeners: Record<SetupStep, () => void> = {
    room: () => navigation.navigate('RoomForm'),
    teacher: () => navigation.navigate('PersonForm', { role: 'teacher' }),
    module: () => navigation.navigate('ModuleForm'),
    student: () => navigation.navigate('PersonForm', { role: 'student' }),
    enrolment: () => navigation.navigate('EnrolStudents'),
    lesson: () => navigation.navigate('LessonForm'),
  };

  return (
    <RowGroup>
      {SETUP_STEPS.map((step) => {
        const isCompleted = completedSteps.includes(step);
        const title = t(`calendar.setup.steps.${step}.title`);
        return (
          <ListRow
            key={step}
            aria-label={isCompleted ? t('calendar.setup.completedStep', { title }) : title}
            title={title}
            subtitle={t(`calendar.setup.steps.${step}.hint`)}
            leading={
              isCompleted ? (
                <StatusIcon icon="checkmark" tone="success" size={36} />
              ) : (
                <StatusIcon
                  icon={STEP_ICONS[step]}
                  tone={step === nextStep ? 'primary' : 'neutral'}
                  size={36}
                />
              )
            }
            trailing={
              step === nextStep && <Badge tone="primary" label={t('calendar.setup.next')} />
            }
            onPress={formOpeners[step]}
          />
        );
      })}
    </RowGroup>
  );
}
