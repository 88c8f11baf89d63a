import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { MOTION_DURATION_MS, radius } from '../../constants/theme';
import { createStylesHook } from '../../contexts/ThemeContext';
import { ListRow } from './ListRow';

const THUMB_TRAVEL = 20;

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

/** A row that toggles wherever it is pressed. */
export function SwitchRow({
  value,
  onChange,
  isDisabled = false,
  ...rowProps
}: SwitchRowProps): ReactNode {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: MOTION_DURATION_MS }) },
    ],
  }));
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      aria-checked={value}
      aria-disabled={isDisabled}
      onPress={() => {
        if (!isDisabled) onChange(!value);
      }}
      trailing={
        <View style={[styles.track, value && styles.activeTrack, isDisabled && styles.disabled]}>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      }
    />
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    track: {
      width: 51,
      padding: 2,
      borderRadius: radius.pill,
      backgroundColor: colors.controlTrack,
    },
    activeTrack: { backgroundColor: colors.success },
    disabled: { opacity: 0.45 },
    thumb: { width: 27, height: 27, borderRadius: radius.pill, backgroundColor: colors.onHeader },
  }),
);
