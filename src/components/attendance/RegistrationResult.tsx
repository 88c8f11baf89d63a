import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { MOTION_DURATION_MS, spacing, type Tone } from '../../constants/theme';
import { AppText } from '../ui/AppText';
import type { IconName } from '../ui/Icon';
import { StatusIcon } from '../ui/StatusIcon';

interface RegistrationResultProps {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
}

export function RegistrationResult({
  icon,
  tone,
  title,
  message,
}: RegistrationResultProps): ReactNode {
  return (
    <View style={styles.result}>
      <Animated.View entering={ZoomIn.duration(MOTION_DURATION_MS)}>
        <StatusIcon icon={icon} tone={tone} size={88} />
      </Animated.View>
      <AppText role="heading" variant="display" align="center">
        {title}
      </AppText>
      <AppText color="textSecondary" align="center">
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  result: {
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: spacing.xxl,
    paddingHorizontal: spacing.sm,
  },
});
