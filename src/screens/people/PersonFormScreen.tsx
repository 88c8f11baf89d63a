import { peopleCallables } from '@cavalletto/domain/people/callables';
import { type Profile, type Role, ROLES } from '@cavalletto/domain/people/types';
import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/ui/Banner';
import { FieldRow } from '../../components/ui/form/FieldRow';
import { FormScreen } from '../../components/ui/form/FormScreen';
import { RecordLoader } from '../../components/ui/form/RecordLoader';
import { SelectField } from '../../components/ui/form/SelectField';
import { TextField } from '../../components/ui/form/TextField';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { useToast } from '../../contexts/ToastContext';
import { useCallable } from '../../hooks/common/useCallable';
import { useSubmitForm } from '../../hooks/common/useSubmitForm';
import { useProgrammeOptions } from '../../hooks/people/useProgrammeOptions';
import { useYearOptions } from '../../hooks/people/useYearOptions';
import type { StackScreenProps } from '../../navigation/types';

function PersonForm({
  profile,
  defaultRole,
}: {
  profile: Profile | null;
  defaultRole: Role;
}): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const [newId] = useState(randomUUID);
  const yearOptions = useYearOptions();
  const programmeOptions = useProgrammeOptions(profile?.programmeId) ?? [];
  const form = useSubmitForm({
    schema: peopleCallables.saveProfile.input,
    defaultValues: {
      id: profile?.id ?? newId,
      expectedUpdatedAt: profile?.updatedAt ?? null,
      fullName: profile?.fullName ?? '',
      email: profile?.email ?? '',
      role: profile?.role ?? defaultRole,
      year: profile?.year ?? 1,
      studentNumber: profile?.studentNumber ?? '',
      programmeId: profile?.programmeId ?? null,
    },
    submission: useCallable('saveProfile'),
    onSaved: () => showToast(t(profile ? 'people.form.saved' : 'people.form.added')),
  });
  const { control } = form;
  const [role, email] = useWatch({ control, name: ['role', 'email'] });
  const isUnbinding =
    Boolean(profile?.identitySubject) && email.trim().toLowerCase() !== profile?.email;

  return (
    <FormScreen
      form={form}
      overline={t(profile ? 'people.form.editOverline' : 'common.tabs.People')}
      title={profile?.fullName ?? t('people.form.newTitle')}
      submitLabel={t(profile ? 'common.save' : 'people.form.submit')}
    >
      <TextField
        control={control}
        name="fullName"
        label={t('people.fields.fullName')}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
      />
      <TextField
        control={control}
        name="email"
        label={t('people.fields.email')}
        hint={t('people.form.emailHint')}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
      {isUnbinding && <Banner tone="warning" message={t('people.form.emailWarning')} />}
      <SelectField
        control={control}
        name="role"
        label={t('people.fields.role')}
        hint={t(`people.form.roleHints.${role}`)}
        options={ROLES.map((value) => ({ value, label: t(`common.roles.${value}`) }))}
      />
      {role === 'student' && (
        <>
          <SectionHeader title={t('people.form.studies')} />
          <FieldRow>
            <SelectField
              control={control}
              name="year"
              label={t('people.fields.year')}
              options={yearOptions}
            />
            <TextField
              control={control}
              name="studentNumber"
              label={t('people.fields.studentNumber')}
              placeholder={t('people.form.optional')}
              autoCapitalize="characters"
              autoCorrect={false}
            />
          </FieldRow>
          <SelectField
            control={control}
            name="programmeId"
            label={t('people.fields.programme')}
            hint={t('people.form.programmeHint')}
            options={[{ value: null, label: t('people.form.noProgramme') }, ...programmeOptions]}
          />
        </>
      )}
    </FormScreen>
  );
}

export function PersonFormScreen({ route }: StackScreenProps<'PersonForm'>): ReactNode {
  const { t } = useTranslation();
  const { profileId, role = 'student' } = route.params ?? {};
  return (
    <RecordLoader collection="profiles" id={profileId} title={t('people.form.editOverline')}>
      {(profile) => <PersonForm profile={profile} defaultRole={role} />}
    </RecordLoader>
  );
}
