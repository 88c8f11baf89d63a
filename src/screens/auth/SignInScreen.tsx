import { commonMessages } from '@cavalletto/domain/common/messages';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Banner } from '../../components/ui/Banner';
import { BrandScreen } from '../../components/ui/BrandScreen';
import { Illustration } from '../../components/ui/Illustration';
import { SubmitButton } from '../../components/ui/SubmitButton';
import { FIXED_FRAME_MAX_FONT_SCALE, pigments, spacing } from '../../constants/theme';
import type { SignOutReason } from '../../contexts/AuthContext';
import { useLocale } from '../../contexts/LocaleContext';
import { useServices } from '../../contexts/ServicesContext';
import { useSignIn } from '../../hooks/auth/useSignIn';

export function SignInScreen({ signOutReason }: { signOutReason: SignOutReason }): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const { academyName } = useServices();
  const signIn = useSignIn();
  return (
    <BrandScreen
      footer={
        <>
          {signOutReason !== 'requested' && !signIn.failure && (
            <Banner tone="warning" message={commonMessages[locale][signOutReason]} />
          )}
          <SubmitButton
            status={signIn}
            variant="accent"
            icon="school"
            label={t('auth.signIn')}
            offlineMessage={t('auth.offline')}
            onPress={signIn.submit}
          />
          <AppText variant="caption" color="onHeaderSecondary" align="center">
            {academyName}
          </AppText>
        </>
      }
    >
      <View style={styles.brand}>
        <Illustration name="logo" size={220} easelColor={pigments.gold} />
        <AppText
          role="heading"
          variant="display"
          color="onHeader"
          maxFontSizeMultiplier={FIXED_FRAME_MAX_FONT_SCALE}
          style={styles.appName}
        >
          Cavalletto
        </AppText>
        <AppText color="onHeaderSecondary" align="center" style={styles.tagline}>
          {t('auth.tagline')}
        </AppText>
      </View>
    </BrandScreen>
  );
}

const styles = StyleSheet.create({
  brand: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md },
  appName: { marginTop: spacing.sm, fontSize: 44, lineHeight: 52 },
  tagline: { fontSize: 17, lineHeight: 25 },
});
