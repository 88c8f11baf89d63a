import { LOCALES } from '@cavalletto/domain/common/locale';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { ConfirmationSheet } from '../../components/ui/ConfirmationSheet';
import { ListRow } from '../../components/ui/ListRow';
import { OptionSheet } from '../../components/ui/OptionSheet';
import { RowGroup } from '../../components/ui/RowGroup';
import { Screen } from '../../components/ui/Screen';
import { ScreenScrollView } from '../../components/ui/ScreenScrollView';
import { IconTile } from '../../components/ui/Tile';
import { useAuth } from '../../contexts/AuthContext';
import { useProfile } from '../../contexts/ProfileContext';
import { useServices } from '../../contexts/ServicesContext';
import { updatePreferences } from '../../services/settings/preferences';

const LANGUAGE_NAMES = { it: 'Italiano', en: 'English' };

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { backend } = useServices();
  const { signOut } = useAuth();
  const profile = useProfile();
  const [openSheet, setOpenSheet] = useState<'language' | 'signOut' | null>(null);
  return (
    <Screen
      title={t('settings.title')}
      overline={`${profile.fullName} · ${t(`common.roles.${profile.role}`)}`}
    >
      <ScreenScrollView>
        <RowGroup>
          <ListRow
            title={t('settings.language')}
            leading={<IconTile icon="language" />}
            trailing={
              <AppText variant="caption" color="textSecondary">
                {LANGUAGE_NAMES[profile.locale]}
              </AppText>
            }
            hasChevron
            onPress={() => setOpenSheet('language')}
          />
        </RowGroup>
        <Button
          variant="dangerText"
          label={t('auth.signOut')}
          onPress={() => setOpenSheet('signOut')}
        />
      </ScreenScrollView>
      {openSheet === 'language' && (
        <OptionSheet
          title={t('settings.language')}
          options={LOCALES.map((locale) => ({ value: locale, label: LANGUAGE_NAMES[locale] }))}
          selectedValues={[profile.locale]}
          onSelect={(locale) => updatePreferences(backend, profile.id, { locale })}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'signOut' && (
        <ConfirmationSheet
          title={t('settings.signOutTitle')}
          message={t('settings.signOutMessage')}
          confirmLabel={t('settings.signOutConfirm')}
          onConfirm={() => signOut('requested')}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </Screen>
  );
}
