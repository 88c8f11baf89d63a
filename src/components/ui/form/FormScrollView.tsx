import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { spacing } from '../../../constants/theme';
import { useScreenLayout } from '../Screen';

/** Scrolls the focused field above the keyboard and the screen's footer. */
export function FormScrollView({ children }: { children: ReactNode }): ReactNode {
  const { contentPadding, footerHeight } = useScreenLayout();
  return (
    <KeyboardAwareScrollView
      bottomOffset={footerHeight + spacing.xxl}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      contentContainerStyle={[styles.content, contentPadding]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: spacing.md } });
