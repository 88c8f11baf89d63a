import { peopleCallables } from '@cavalletto/domain/people/callables';
import { type Profile, type Role, ROLES } from '@cavalletto/domain/people/types';
import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StudentFields } from '../../components/people/StudentFields';
import { Banner } from '../../components/ui/Banner';
import { FormScreen } from '../../components/ui/form/FormScreen';
import { RecordLoader } from '../../components/ui/form/RecordLoader';
import { SelectField } from '../../components/ui/form/SelectField';
import { TextField } from '../../components/ui/form/TextField';
import { useProfile } from '../../contexts/ProfileContext';
import { useToast } from '../../contexts/ToastContext';
import { useCallable } from '../../hooks/common/useCallable';
import { useSubmitForm } from '../../hooks/common/useSubmitForm';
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
  const isOwnProfile = useProfile().id === profile?.id;
  const [newId] = useState(randomUUID);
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
      {isUnbinding && (
        <Banner
          tone="warning"
          message={t(isOwnProfile ? 'people.form.ownEmailWarning' : 'people.form.emailWarning')}
        />
      )}
      <SelectField
        control={control}
        name="role"
        label={t('people.fields.role')}
        hint={t(`people.form.roleHints.${role}`)}
        options={ROLES.map((value) => ({ value, label: t(`common.roles.${value}`) }))}
      />
      {role === 'student' && (
        <StudentFields control={control} storedProgrammeId={profile?.programmeId} />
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
