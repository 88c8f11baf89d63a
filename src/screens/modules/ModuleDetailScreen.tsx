import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ModuleOverview } from '../../components/modules/ModuleOverview';
import { ModuleScreen } from '../../components/modules/ModuleScreen';
import { ModuleStudentList } from '../../components/modules/ModuleStudentList';
import { RestoreButton } from '../../components/modules/RestoreButton';
import { RecordPassSheet } from '../../components/people/RecordPassSheet';
import { Button } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import { QueryView } from '../../components/ui/QueryView';
import { combineQueries, mapQuery } from '../../hooks/common/queryState';
import { useRecord } from '../../hooks/common/useRecords';
import { type ModuleStudent, useModuleStudents } from '../../hooks/modules/useModuleStudents';
import type { StackScreenProps } from '../../navigation/types';

export function ModuleDetailScreen({
  route,
  navigation,
}: StackScreenProps<'ModuleDetail'>): ReactNode {
  const { t } = useTranslation();
  const { moduleId } = route.params;
  const [studentToPass, setStudentToPass] = useState<ModuleStudent | null>(null);
  const moduleRecord = useRecord('modules', moduleId, 'never');
  const detail = mapQuery(
    combineQueries({ module: moduleRecord, students: useModuleStudents(moduleId) }),
    (data) => data.module && { module: data.module, students: data.students },
  );
  const module = moduleRecord.data;

  const mainAction = module?.isArchived ? (
    <RestoreButton collection="modules" id={moduleId} name={module.title} />
  ) : (
    <Button
      icon="person-add-outline"
      label={t('modules.detail.enrol')}
      onPress={() => navigation.navigate('EnrolStudents', { moduleIds: [moduleId] })}
    />
  );

  return (
    <ModuleScreen
      module={module}
      headerActions={
        module && (
          <IconButton
            icon="create-outline"
            label={t('modules.moduleForm.edit')}
            onPress={() => navigation.navigate('ModuleForm', { moduleId })}
          />
        )
      }
      footer={module && mainAction}
    >
      <QueryView query={detail} skeleton="detail">
        {(data) => (
          <ModuleStudentList
            header={<ModuleOverview module={data.module} />}
            students={data.students}
            onMarkPassed={setStudentToPass}
          />
        )}
      </QueryView>
      {module && studentToPass && (
        <RecordPassSheet
          enrolment={studentToPass.enrolment}
          module={module}
          studentName={studentToPass.student.fullName}
          onClose={() => setStudentToPass(null)}
        />
      )}
    </ModuleScreen>
  );
}
