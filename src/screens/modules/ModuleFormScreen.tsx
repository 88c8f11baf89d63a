import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ModuleForm } from '../../components/modules/ModuleForm';
import { RecordLoader } from '../../components/ui/form/RecordLoader';
import type { StackScreenProps } from '../../navigation/types';

export function ModuleFormScreen({ route }: StackScreenProps<'ModuleForm'>): ReactNode {
  const { t } = useTranslation();
  return (
    <RecordLoader
      collection="modules"
      id={route.params?.moduleId}
      title={t('modules.moduleForm.edit')}
    >
      {(module) => <ModuleForm module={module} />}
    </RecordLoader>
  );
}
