import { clamp } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { type ColorName, MOTION_DURATION_MS, radius } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  color?: ColorName;
  trackColor?: ColorName;
}

/** Hidden from screen readers: state the figure in the text beside it. */
export function ProgressBar({
  fraction,
  color = 'primary',
  trackColor = 'surfaceMuted',
}: ProgressBarProps): ReactNode {
  const { colors } = useTheme();
  const width = `${clamp(fraction, 0, 1) * 100}%` as const;
  const widthStyle = useAnimatedStyle(() => ({
    width: withTiming(width, { duration: MOTION_DURATION_MS }),
  }));
  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: colors[trackColor] }]}>
      <Animated.View style={[styles.bar, { backgroundColor: colors[color] }, widthStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 8, borderRadius: radius.pill } });
