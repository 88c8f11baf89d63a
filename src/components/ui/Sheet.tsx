import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  FIXED_FRAME_MAX_FONT_SCALE,
  MOTION_DURATION_MS,
  radius,
  spacing,
} from '../../constants/theme';
import { createStylesHook } from '../../contexts/ThemeContext';
import { useCurrentToast } from '../../contexts/ToastContext';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Title } from './Title';
import { Toast } from './Toast';

const DISMISS_DISTANCE = 90;
const TIMING = { duration: MOTION_DURATION_MS };

interface SheetProps {
  title: string;
  overline?: string;
  onClose: () => void;
  /** Gives the sheet its full height, for `children` that contain their own list. */
  isFullHeight?: boolean;
  /** Actions that stay visible below the content and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A bottom sheet that is open while it is mounted. The scrim, a drag and Android back close it. */
export function Sheet({
  title,
  overline,
  onClose,
  isFullHeight = false,
  footer,
  children,
}: SheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = useCurrentToast();
  const [toastAtMount] = useState(toast);
  const offset = useSharedValue(useWindowDimensions().height / 2);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  useEffect(() => offset.set(withTiming(0, TIMING)), [offset]);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(spacing.sm)
    .onChange(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      offset.set(withTiming(0, TIMING));
      if (translationY > DISMISS_DISTANCE) onClose();
    });

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <GestureHandlerRootView style={[styles.scrim, { paddingTop: insets.top + spacing.xxl }]}>
        <KeyboardAvoidingView behavior="padding" style={styles.frame}>
          <Pressable
            aria-hidden
            focusable={false}
            onPress={onClose}
            style={StyleSheet.absoluteFill}
          />
          <Animated.View
            aria-modal
            onAccessibilityEscape={onClose}
            style={[
              styles.sheet,
              isFullHeight && styles.fullHeight,
              { paddingBottom: insets.bottom + spacing.md },
              offsetStyle,
            ]}
          >
            <GestureDetector gesture={dragGesture}>
              <View style={styles.header}>
                <View style={styles.titles}>
                  {overline !== undefined && (
                    <AppText variant="overline" color="textSecondary">
                      {overline}
                    </AppText>
                  )}
                  <Title role="heading" maxFontSizeMultiplier={FIXED_FRAME_MAX_FONT_SCALE}>
                    {title}
                  </Title>
                </View>
                <IconButton
                  icon="close"
                  color="textSecondary"
                  label={t('common.close')}
                  onPress={onClose}
                />
              </View>
            </GestureDetector>
            {isFullHeight ? (
              <View style={[styles.content, styles.fullHeight]}>{children}</View>
            ) : (
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
              >
                {children}
              </ScrollView>
            )}
            {Boolean(footer) && <View style={[styles.content, styles.footer]}>{footer}</View>}
          </Animated.View>
        </KeyboardAvoidingView>
        {toast !== toastAtMount && (
          <Toast aria-hidden position={{ top: insets.top + spacing.sm }} />
        )}
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    scrim: { flex: 1, backgroundColor: colors.scrim },
    frame: { flex: 1, justifyContent: 'flex-end' },
    sheet: {
      flexShrink: 1,
      borderTopLeftRadius: radius.sheet,
      borderTopRightRadius: radius.sheet,
      backgroundColor: colors.surface,
    },
    fullHeight: { flex: 1 },
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingTop: spacing.xl,
      paddingBottom: spacing.md,
      paddingLeft: spacing.xl,
      paddingRight: spacing.sm,
    },
    titles: { flex: 1 },
    content: { gap: spacing.md, paddingHorizontal: spacing.xl },
    footer: { gap: spacing.sm, paddingTop: spacing.lg },
  }),
);
