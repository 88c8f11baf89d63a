import { splitLinks } from '@cavalletto/domain/notices/splitLinks';
import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useToast } from '../../contexts/ToastContext';
import { AppText } from '../ui/AppText';

/** Selectable text whose web addresses open in the browser. */
export function NoticeBody({ body }: { body: string }): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();

  function openLink(url: string): void {
    openURL(url).catch(() => showToast(t('notices.detail.linkFailed'), 'danger'));
  }

  return (
    <AppText selectable style={styles.text}>
      {splitLinks(body).map(({ text, isLink }, index) =>
        isLink ? (
          <AppText
            key={index}
            role="link"
            color="primary"
            style={[styles.text, styles.link]}
            onPress={() => openLink(text)}
          >
            {text}
          </AppText>
        ) : (
          text
        ),
      )}
    </AppText>
  );
}

const styles = StyleSheet.create({
  text: { fontSize: 16, lineHeight: 24 },
  link: { textDecorationLine: 'underline' },
});
