import { moduleCallables } from '@cavalletto/domain/modules/callables';
import type { Programme } from '@cavalletto/domain/modules/types';
import { useNavigation } from '@react-navigation/native';
import { sumBy } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../contexts/ToastContext';
import { useCallable } from '../../hooks/common/useCallable';
import { useLiveQuery } from '../../hooks/common/useLiveQuery';
import { useSubmitForm } from '../../hooks/common/useSubmitForm';
import { queryCatalogue } from '../../services/modules/catalogueQueries';
import { Button } from '../ui/Button';
import { FormScreen } from '../ui/form/FormScreen';
import { IntegerField, TextField } from '../ui/form/TextField';
import { ArchiveControl } from './ArchiveControl';
import { ModuleListField } from './ModuleListField';

const NEW_PROGRAMME_VALUES = { name: '', requiredCredits: undefined, moduleIds: [] };

/** Edits `programme`, or creates one when it is null. */
export function ProgrammeForm({ programme }: { programme: Programme | null }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const form = useSubmitForm({
    schema: moduleCallables.saveProgramme.input,
    defaultValues: programme
      ? { ...programme, expectedUpdatedAt: programme.updatedAt }
      : { ...NEW_PROGRAMME_VALUES, id: randomUUID(), expectedUpdatedAt: null },
    submission: useCallable('saveProgramme'),
    onSaved: () => showToast(t('modules.programmeForm.done')),
  });
  const { control } = form;
  const moduleIds = useWatch({ control, name: 'moduleIds' });
  const modules = useLiveQuery(queryCatalogue('modules')).data;
  const selectedModules = modules?.filter(({ id }) => moduleIds.includes(id));

  return (
    <FormScreen
      form={form}
      title={programme?.name ?? t('modules.programmeForm.create')}
      overline={t(programme ? 'modules.programmeForm.edit' : 'modules.overline')}
      submitLabel={t('modules.programmeForm.save')}
    >
      <TextField control={control} name="name" label={t('modules.fields.name')} />
      <IntegerField
        control={control}
        name="requiredCredits"
        label={t('modules.fields.requiredCredits')}
        hint={
          selectedModules &&
          t('modules.fields.selectedCredits', {
            credits: sumBy(selectedModules, ({ credits }) => credits),
          })
        }
      />
      <ModuleListField
        control={control}
        name="moduleIds"
        label={t('modules.fields.modules')}
        fallback={
          <Button
            variant="tinted"
            icon="add"
            label={t('common.fields.addModule')}
            onPress={() => navigation.navigate('ModuleForm')}
          />
        }
      />
      {programme && (
        <ArchiveControl collection="programmes" id={programme.id} name={programme.name} />
      )}
    </FormScreen>
  );
}
