import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ProgrammeForm } from '../../components/modules/ProgrammeForm';
import { RecordLoader } from '../../components/ui/form/RecordLoader';
import type { StackScreenProps } from '../../navigation/types';

export function ProgrammeFormScreen({ route }: StackScreenProps<'ProgrammeForm'>): ReactNode {
  const { t } = useTranslation();
  return (
    <RecordLoader
      collection="programmes"
      id={route.params?.programmeId}
      title={t('modules.programmeForm.edit')}
    >
      {(programme) => <ProgrammeForm programme={programme} />}
    </RecordLoader>
  );
}
