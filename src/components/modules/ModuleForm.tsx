import { moduleCallables } from '@cavalletto/domain/modules/callables';
import type { Module } from '@cavalletto/domain/modules/types';
import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../contexts/ToastContext';
import { useCallable } from '../../hooks/common/useCallable';
import { useSubmitForm } from '../../hooks/common/useSubmitForm';
import { useYearOptions } from '../../hooks/people/useYearOptions';
import { FieldRow } from '../ui/form/FieldRow';
import { FormScreen } from '../ui/form/FormScreen';
import { SegmentedField } from '../ui/form/SegmentedField';
import { SelectField } from '../ui/form/SelectField';
import { IntegerField, TextField } from '../ui/form/TextField';
import { TeacherField } from './CatalogueFields';
import { ModuleArchiveControl } from './ModuleArchiveControl';
import { ModuleListField } from './ModuleListField';

const NEW_MODULE_VALUES = {
  title: '',
  code: '',
  year: 1,
  hours: undefined,
  credits: undefined,
  teacherId: '',
  isGraded: true,
  prerequisiteIds: [],
};

/** Edits `module`, or creates one when it is null. */
export function ModuleForm({ module }: { module: Module | null }): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const yearOptions = useYearOptions();
  const form = useSubmitForm({
    schema: moduleCallables.saveModule.input,
    defaultValues: module
      ? { ...module, expectedUpdatedAt: module.updatedAt }
      : { ...NEW_MODULE_VALUES, id: randomUUID(), expectedUpdatedAt: null },
    submission: useCallable('saveModule'),
    onSaved: () => showToast(t('modules.moduleForm.done')),
  });
  const { control } = form;
  const [teacherId, credits] = useWatch({ control, name: ['teacherId', 'credits'] });
  const isTeacherChanged = module !== null && teacherId !== module.teacherId;
  const areCreditsChanged = module !== null && credits !== module.credits;

  return (
    <FormScreen
      form={form}
      title={t(module ? 'modules.moduleForm.edit' : 'modules.moduleForm.create')}
      overline={module?.code ?? t('modules.overline')}
      submitLabel={t('modules.moduleForm.save')}
      footerNote={areCreditsChanged ? t('modules.creditsChangeNote') : undefined}
    >
      <TextField control={control} name="title" label={t('modules.fields.title')} />
      <FieldRow>
        <TextField
          control={control}
          name="code"
          label={t('modules.fields.code')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <SelectField
          control={control}
          name="year"
          label={t('modules.fields.year')}
          options={yearOptions}
        />
      </FieldRow>
      <FieldRow>
        <IntegerField control={control} name="credits" label={t('modules.fields.credits')} />
        <IntegerField control={control} name="hours" label={t('modules.fields.hours')} />
      </FieldRow>
      <TeacherField
        control={control}
        name="teacherId"
        hint={isTeacherChanged ? t('modules.teacherChangeHint') : undefined}
      />
      <SegmentedField
        control={control}
        name="isGraded"
        options={[
          { value: true, label: t('modules.fields.graded') },
          { value: false, label: t('modules.fields.passFail') },
        ]}
      />
      <ModuleListField
        control={control}
        name="prerequisiteIds"
        label={t('modules.fields.prerequisites')}
        hint={t('modules.fields.prerequisitesHint')}
        excludedId={module?.id}
      />
      {module && <ModuleArchiveControl module={module} />}
    </FormScreen>
  );
}
