import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ManagedExamList } from '../../components/exams/ManagedExamList';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { useProfile } from '../../contexts/ProfileContext';
import { mapQuery } from '../../hooks/common/queryState';
import { useRecords } from '../../hooks/common/useRecords';
import { useModuleExams } from '../../hooks/exams/useManagedExams';

export function TeacherExamsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profile = useProfile();
  // A substitute teaches lessons of a module but does not examine it.
  const ownModuleIds = mapQuery(useRecords('modules', profile.moduleIds), (modules) =>
    [...modules.values()].filter(({ teacherId }) => teacherId === profile.id).map(({ id }) => id),
  );
  const exams = useModuleExams(ownModuleIds, 'always');
  return (
    <Screen title={t('examManagement.title')} overline={t('examManagement.teacherOverline')}>
      <ManagedExamList
        exams={exams}
        grouping="stage"
        emptyState={
          <EmptyState
            illustration="exams"
            title={t('examManagement.empty.teacher.title')}
            message={t('examManagement.empty.teacher.message')}
            action={{
              label: t('examManagement.empty.teacher.action'),
              onPress: () => navigation.navigate('Tabs', { screen: 'Calendar' }),
            }}
          />
        }
      />
    </Screen>
  );
}
