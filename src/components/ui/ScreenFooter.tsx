import { type ReactNode, useRef } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { spacing } from '../../constants/theme';
import { createStylesHook } from '../../contexts/ThemeContext';

interface ScreenFooterProps {
  bottomInset: number;
  onHeightChange: (height: number) => void;
  children: ReactNode;
}

/** Stays above the keyboard. Past half the screen, as with large text, it scrolls from its end. */
export function ScreenFooter({
  bottomInset,
  onHeightChange,
  children,
}: ScreenFooterProps): ReactNode {
  const styles = useStyles();
  const maxHeight = useWindowDimensions().height / 2;
  const scrollView = useRef<ScrollView>(null);
  return (
    <KeyboardStickyView offset={{ opened: bottomInset }}>
      <ScrollView
        ref={scrollView}
        bounces={false}
        scrollsToTop={false}
        keyboardShouldPersistTaps="handled"
        onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
        onContentSizeChange={() => scrollView.current?.scrollToEnd({ animated: false })}
        style={[styles.footer, { maxHeight }]}
        contentContainerStyle={[styles.content, { paddingBottom: bottomInset + spacing.md }]}
      >
        {children}
      </ScrollView>
    </KeyboardStickyView>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    footer: {
      flexGrow: 0,
      borderTopWidth: 1,
      borderTopColor: colors.border,
      backgroundColor: colors.surface,
    },
    content: { gap: spacing.md, paddingTop: spacing.md, paddingHorizontal: spacing.lg },
  }),
);
