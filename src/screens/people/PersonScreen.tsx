import type { Profile } from '@cavalletto/domain/people/types';
import { compact } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountCard } from '../../components/people/AccountCard';
import { DeactivateSheet } from '../../components/people/DeactivateSheet';
import { ReactivateButton } from '../../components/people/ReactivateButton';
import { StudentRecord } from '../../components/people/StudentRecord';
import { TaughtModules } from '../../components/people/TaughtModules';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { ScreenScrollView } from '../../components/ui/ScreenScrollView';
import { useRecord } from '../../hooks/common/useRecords';
import type { StackScreenProps } from '../../navigation/types';

function PersonDetails({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation();
  const [isDeactivating, setIsDeactivating] = useState(false);

  function closeSheet(): void {
    setIsDeactivating(false);
  }

  return (
    <ScreenScrollView>
      <AccountCard profile={profile} />
      {profile.role === 'student' && <StudentRecord student={profile} />}
      {profile.role === 'teacher' && <TaughtModules teacher={profile} />}
      {profile.role === 'staff' && profile.isActive && (
        <Banner tone="primary" icon="key-outline" message={t('people.form.roleHints.staff')} />
      )}
      {profile.isActive && (
        <Button
          variant="dangerText"
          label={t('people.account.deactivate')}
          onPress={() => setIsDeactivating(true)}
        />
      )}
      {isDeactivating && (
        <DeactivateSheet
          profiles={[profile]}
          role={profile.role}
          onDone={closeSheet}
          onClose={closeSheet}
        />
      )}
    </ScreenScrollView>
  );
}

export function PersonScreen({ navigation, route }: StackScreenProps<'Person'>): ReactNode {
  const { t } = useTranslation();
  const { profileId } = route.params;
  const query = useRecord('profiles', profileId, 'never');
  const profile = query.data;

  function renderFooter({ isActive, role }: Profile): ReactNode {
    if (!isActive) return <ReactivateButton profileId={profileId} />;
    if (role !== 'student') return null;
    return (
      <Button
        label={t('people.enrol.title')}
        onPress={() => navigation.navigate('EnrolStudents', { studentIds: [profileId] })}
      />
    );
  }

  return (
    <Screen
      title={profile?.fullName ?? t('common.tabs.People')}
      overline={compact([
        profile && t(`common.roles.${profile.role}`),
        profile?.year && t('common.year', { year: profile.year }),
      ]).join(' · ')}
      isHeaderOverlapped={Boolean(profile)}
      headerActions={
        profile && (
          <IconButton
            icon="create-outline"
            label={t('common.edit')}
            onPress={() => navigation.navigate('PersonForm', { profileId })}
          />
        )
      }
      footer={profile && renderFooter(profile)}
    >
      <QueryView query={query} skeleton="detail">
        {(data) => <PersonDetails profile={data} />}
      </QueryView>
    </Screen>
  );
}
