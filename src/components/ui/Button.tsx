import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { type ColorName, radius, sizes, spacing } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ButtonColors {
  foreground: ColorName;
  background?: ColorName;
}

const VARIANT_COLORS = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  tinted: { foreground: 'primary', background: 'primaryTint' },
  accent: { foreground: 'onAccent', background: 'accent' },
  onHeader: { foreground: 'onHeader', background: 'headerControl' },
  danger: { foreground: 'onPrimary', background: 'danger' },
  dangerTinted: { foreground: 'danger', background: 'dangerTint' },
  text: { foreground: 'primary' },
  dangerText: { foreground: 'danger' },
} satisfies Record<string, ButtonColors>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconName;
  /** 44 points high instead of 52, for use inside a card or row. */
  isCompact?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  /** Distinguishes buttons that share `label`. It should start with `label`. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

function getButtonColors(variant: keyof typeof VARIANT_COLORS, isDisabled: boolean): ButtonColors {
  const colors: ButtonColors = VARIANT_COLORS[variant];
  return isDisabled
    ? { foreground: 'textSecondary', background: colors.background && 'surfaceMuted' }
    : colors;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isDisabled = false,
  isLoading = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = getButtonColors(variant, isDisabled);
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        background ? { backgroundColor: colors[background] } : styles.plain,
        style,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[foreground]} />
      ) : (
        icon && <Icon name={icon} color={foreground} />
      )}
      <AppText variant={isCompact ? 'bodyStrong' : 'heading'} color={foreground} align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  compact: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.tile,
  },
  plain: { paddingHorizontal: spacing.xs },
});
