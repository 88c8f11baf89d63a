import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountCard } from '../../components/settings/AccountCard';
import { CategorySwitches } from '../../components/settings/CategorySwitches';
import { PermissionCard } from '../../components/settings/PermissionCard';
import { PreferenceGroup } from '../../components/settings/PreferenceGroup';
import { Screen } from '../../components/ui/Screen';
import { ScreenScrollView } from '../../components/ui/ScreenScrollView';
import { useProfile } from '../../contexts/ProfileContext';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { fullName, role } = useProfile();
  return (
    <Screen title={t('settings.title')} overline={`${fullName} · ${t(`common.roles.${role}`)}`}>
      <ScreenScrollView>
        <PermissionCard />
        <PreferenceGroup />
        <CategorySwitches />
        <AccountCard />
      </ScreenScrollView>
    </Screen>
  );
}
