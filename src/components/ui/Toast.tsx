import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeInUp, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MOTION_DURATION_MS, spacing } from '../../constants/theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Row } from './Row';
import { StatusIcon } from './StatusIcon';

export interface ToastProps {
  message: string;
  tone: 'success' | 'danger';
}

export function Toast({ message, tone }: ToastProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Animated.View
      entering={FadeInUp.duration(MOTION_DURATION_MS)}
      exiting={FadeOut.duration(MOTION_DURATION_MS)}
      style={[styles.toast, { top: insets.top + spacing.sm }]}
    >
      <Card>
        <Row>
          <StatusIcon icon={tone === 'success' ? 'checkmark' : 'alert'} tone={tone} />
          <AppText variant="bodyStrong">{message}</AppText>
        </Row>
      </Card>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: { position: 'absolute', left: spacing.lg, right: spacing.lg, pointerEvents: 'none' },
});
