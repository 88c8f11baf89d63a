import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Keyboard, StyleSheet, View } from 'react-native';
import { spacing } from '../../../constants/theme';
import { useTheme } from '../../../contexts/ThemeContext';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Touchable } from '../Touchable';

interface FieldButtonProps {
  label: string;
  /** Undefined while nothing is selected. */
  valueText: string | undefined;
  icon?: IconName;
  isDisabled?: boolean;
  isLoading?: boolean;
  onPress?: () => void;
}

/** The content of a FieldFrame that opens a picker. */
export function FieldButton({
  label,
  valueText,
  icon,
  isDisabled = false,
  isLoading = false,
  onPress,
}: FieldButtonProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();

  function openPicker(): void {
    Keyboard.dismiss();
    onPress?.();
  }

  return (
    <Touchable
      aria-label={label}
      aria-valuetext={valueText}
      disabled={isDisabled}
      onPress={openPicker}
      style={styles.button}
    >
      <View style={styles.text}>
        <AppText variant="caption" color="textSecondary">
          {label}
        </AppText>
        <AppText
          variant={valueText ? 'bodyStrong' : 'body'}
          color={valueText && !isDisabled ? 'text' : 'textSecondary'}
          numberOfLines={4}
        >
          {valueText ?? t('common.form.choose')}
        </AppText>
      </View>
      {isLoading && <ActivityIndicator color={colors.textSecondary} />}
      {icon && <Icon name={isDisabled ? 'lock-closed-outline' : icon} size={18} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
});
