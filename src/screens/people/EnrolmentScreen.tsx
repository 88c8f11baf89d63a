import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EnrolmentActions } from '../../components/people/EnrolmentActions';
import { EnrolmentCard } from '../../components/people/EnrolmentCard';
import { EnrolmentAttendanceCard } from '../../components/study-plan/EnrolmentAttendanceCard';
import { Button } from '../../components/ui/Button';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { ScreenScrollView } from '../../components/ui/ScreenScrollView';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { useStudentModule } from '../../hooks/people/useStudentModule';
import type { StackScreenProps } from '../../navigation/types';

/** One student's standing in one module, with the office's actions on it. */
export function EnrolmentScreen({ navigation, route }: StackScreenProps<'Enrolment'>): ReactNode {
  const { t } = useTranslation();
  const { studentId, moduleId } = route.params;
  const query = useStudentModule(studentId, moduleId);
  const canEnrol = query.data?.entry.enrolment === null && query.data.student.isActive;
  return (
    <Screen
      title={query.data?.entry.module.title ?? t('common.fields.module')}
      overline={query.data?.student.fullName ?? ''}
      isHeaderOverlapped={Boolean(query.data)}
      footer={
        canEnrol && (
          <Button
            label={t('people.enrolment.enrol')}
            onPress={() =>
              navigation.navigate('EnrolStudents', {
                studentIds: [studentId],
                moduleIds: [moduleId],
              })
            }
          />
        )
      }
    >
      <QueryView query={query} skeleton="detail">
        {({ student, entry }) => (
          <ScreenScrollView>
            <EnrolmentCard entry={entry} />
            {entry.enrolment && (
              <>
                <SectionHeader title={t('people.record.attendance')} />
                <EnrolmentAttendanceCard enrolment={entry.enrolment} />
                <SectionHeader title={t('people.enrolment.manage')} />
                <EnrolmentActions
                  enrolment={entry.enrolment}
                  module={entry.module}
                  studentName={student.fullName}
                />
              </>
            )}
          </ScreenScrollView>
        )}
      </QueryView>
    </Screen>
  );
}
