import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { spacing } from '../../constants/theme';
import type { Registration } from '../../hooks/attendance/useRegistration';
import { AppText } from '../ui/AppText';
import { CodeBoxes } from './CodeBoxes';

/** Six digit boxes under one invisible input, which supplies the number pad and paste. */
export function CodeEntry({ registration }: { registration: Registration }): ReactNode {
  const { t } = useTranslation();
  const { code, isCodeInvalid, changeCode, submitCode } = registration;
  return (
    <View style={styles.entry}>
      <AppText role="heading" variant="title" align="center">
        {t('attendance.register.prompt')}
      </AppText>
      <View>
        <CodeBoxes code={code} tone={isCodeInvalid ? 'danger' : undefined} />
        <TextInput
          autoFocus
          aria-label={t('attendance.register.codeLabel')}
          inputMode="numeric"
          autoComplete="off"
          value={code}
          onChangeText={changeCode}
          onSubmitEditing={submitCode}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      <AppText color="textSecondary" align="center">
        {t('attendance.register.hint')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { gap: spacing.lg, paddingTop: spacing.md },
  // iOS delivers no touches, and so no paste menu, to a view with an opacity of 0.01 or less.
  input: { opacity: 0.02, fontSize: 1 },
});
