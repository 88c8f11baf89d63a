import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeInDown, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MOTION_DURATION_MS, radius, spacing } from '../../constants/theme';
import { createStylesHook } from '../../contexts/ThemeContext';
import { useCurrentToast } from '../../contexts/ToastContext';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** Clears the tab bar, or a footer with one button. */
const BOTTOM_OFFSET = 88;

/** Displays the current toast. A sheet covers the screen's toast, so it displays its own. */
export function Toast({ isAboveSheet = false }: { isAboveSheet?: boolean }): ReactNode {
  const toast = useCurrentToast();
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  if (!toast) return null;

  const isFailure = toast.tone === 'danger';
  return (
    <Animated.View
      entering={FadeInDown.duration(MOTION_DURATION_MS)}
      exiting={FadeOut.duration(MOTION_DURATION_MS)}
      aria-hidden={isAboveSheet}
      style={[
        styles.toast,
        isFailure && styles.failure,
        isAboveSheet ? { top: insets.top + spacing.sm } : { bottom: insets.bottom + BOTTOM_OFFSET },
      ]}
    >
      <Icon name={isFailure ? 'alert-circle' : 'checkmark-circle'} size={20} color="onPrimary" />
      <AppText variant="bodyStrong" color="onPrimary">
        {toast.message}
      </AppText>
    </Animated.View>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    toast: {
      position: 'absolute',
      alignSelf: 'center',
      maxWidth: '90%',
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingVertical: spacing.md,
      paddingLeft: spacing.lg,
      paddingRight: spacing.xl,
      borderRadius: radius.card,
      backgroundColor: colors.text,
      boxShadow: `0 6px 20px -8px ${colors.scrim}`,
      pointerEvents: 'none',
    },
    failure: { backgroundColor: colors.danger },
  }),
);
