import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing, type Tone, tones } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle-outline',
  primary: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  danger: 'alert-circle-outline',
};

export interface BannerProps {
  tone: Tone;
  icon?: IconName;
  /** Bold text in front of `message`. */
  title?: string;
  message?: string;
}

export function Banner({
  tone,
  icon = DEFAULT_ICONS[tone],
  title,
  message,
}: BannerProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  return (
    <View
      accessible
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.banner, { backgroundColor: colors[background] }]}
    >
      <Icon name={icon} size={18} color={foreground} />
      <AppText variant="caption" color={foreground}>
        <AppText variant="captionStrong" color={foreground}>
          {title && message ? `${title} ` : title}
        </AppText>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radius.control,
  },
});
