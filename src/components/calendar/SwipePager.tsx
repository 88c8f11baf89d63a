import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { MOTION_DURATION_MS, spacing } from '../../constants/theme';

const SWIPE_DISTANCE = 70;
/** A fast flick counts with the distance that it would cover in this time. */
const PROJECTION_SECONDS = 0.1;
/** The content is transparent at this offset. */
const FADE_DISTANCE = 220;

interface SwipePagerProps {
  /** 1 for a swipe to the left, which asks for the next page. */
  onSwipe: (direction: -1 | 1) => void;
  children: ReactNode;
}

/** Lets `children` follow a horizontal drag, and slides the next page in from the other side. */
export function SwipePager({ onSwipe, children }: SwipePagerProps): ReactNode {
  const offset = useSharedValue(0);
  const offsetStyle = useAnimatedStyle(() => ({
    opacity: Math.max(0, 1 - Math.abs(offset.get()) / FADE_DISTANCE),
    transform: [{ translateX: offset.get() }],
  }));

  const swipeGesture = Gesture.Pan()
    .withTestId('calendar-swipe')
    .runOnJS(true)
    .activeOffsetX([-spacing.lg, spacing.lg])
    .failOffsetY([-spacing.md, spacing.md])
    .onChange(({ translationX }) => offset.set(translationX))
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const distance = translationX + velocityX * PROJECTION_SECONDS;
      if (isCompleted && Math.abs(distance) > SWIPE_DISTANCE) {
        const direction = distance < 0 ? 1 : -1;
        onSwipe(direction);
        offset.set(direction * FADE_DISTANCE);
      }
      offset.set(withTiming(0, { duration: MOTION_DURATION_MS }));
    });

  return (
    <GestureDetector gesture={swipeGesture} touchAction="pan-y">
      <View collapsable={false} style={styles.frame}>
        <Animated.View style={[styles.frame, offsetStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, overflow: 'hidden' } });
