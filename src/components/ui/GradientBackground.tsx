import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius } from '../../constants/theme';
import { createStylesHook, useTheme } from '../../contexts/ThemeContext';

/** Fills its parent with the header gradient and two translucent circles. */
export function GradientBackground(): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <LinearGradient
      colors={[colors.headerStart, colors.headerEnd]}
      start={{ x: 0.25, y: 0 }}
      end={{ x: 0.75, y: 1 }}
      style={[StyleSheet.absoluteFill, styles.gradient]}
    >
      <View style={[styles.circle, styles.largeCircle]} />
      <View style={[styles.circle, styles.smallCircle]} />
    </LinearGradient>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    gradient: { overflow: 'hidden' },
    circle: {
      position: 'absolute',
      borderRadius: radius.pill,
      backgroundColor: colors.headerOrnament,
    },
    largeCircle: { top: -60, right: -50, width: 190, height: 190 },
    smallCircle: { top: -80, right: 76, width: 130, height: 130 },
  }),
);
