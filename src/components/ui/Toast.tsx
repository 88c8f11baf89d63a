import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeInDown, FadeOut } from 'react-native-reanimated';
import { MOTION_DURATION_MS, radius, spacing } from '../../constants/theme';
import { createStylesHook } from '../../contexts/ThemeContext';
import { useCurrentToast } from '../../contexts/ToastContext';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface ToastProps {
  /** Distance from one edge of the parent. */
  position: { top: number } | { bottom: number };
  'aria-hidden'?: boolean;
}

/** Displays the current toast, if there is one. */
export function Toast({ position, ...viewProps }: ToastProps): ReactNode {
  const toast = useCurrentToast();
  const styles = useStyles();
  if (!toast) return null;

  const isFailure = toast.tone === 'danger';
  return (
    <Animated.View
      entering={FadeInDown.duration(MOTION_DURATION_MS)}
      exiting={FadeOut.duration(MOTION_DURATION_MS)}
      {...viewProps}
      style={[styles.toast, isFailure && styles.failure, position]}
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
