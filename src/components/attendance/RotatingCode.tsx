import { CODE_LIFETIME_MS, getCodeExpiry } from '@cavalletto/domain/attendance/code';
import { SECOND_MS } from '@cavalletto/domain/common/time';
import { useIsFocused } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { FIXED_FRAME_MAX_FONT_SCALE, fontFamilies, spacing } from '../../constants/theme';
import { useCountdown } from '../../hooks/attendance/useCountdown';
import type { WindowControls } from '../../hooks/attendance/useWindowControls';
import { useIsOnline } from '../../hooks/common/useIsOnline';
import { useRecord } from '../../hooks/common/useRecords';
import { AppText } from '../ui/AppText';
import { ProgressBar } from '../ui/ProgressBar';
import { SubmitButton } from '../ui/SubmitButton';

const CODE_LIFETIME_SECONDS = CODE_LIFETIME_MS / SECOND_MS;
/** A request that reaches the server just before the expiry gets the old code, so it repeats. */
const ROTATION_RETRY_INTERVAL_MS = 3000;
const CODE_PLACEHOLDER = '••••••';
const FONT_SIZE_PER_WINDOW_WIDTH = 0.17;
const MAX_FONT_SIZE = 120;

/** Returns the valid code, or null while there is none, and replaces each code when it expires. */
function useRotatingCode(
  lessonId: string,
  { opening, requestCode }: WindowControls,
): { code: string | null; remainingSeconds: number } {
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const { data } = useRecord('attendanceWindows', lessonId, 'never');
  const openWindow = data?.open ? data : null;
  const remainingSeconds = useCountdown(openWindow ? getCodeExpiry(openWindow) : 0);
  const isExpired = openWindow !== null && remainingSeconds === 0;
  const shouldRotate = isExpired && isOnline && isFocused && !opening.failure;

  const rotateCode = useEffectEvent(requestCode);
  useEffect(() => {
    if (!shouldRotate) return;
    void rotateCode();
    const timer = setInterval(() => rotateCode(), ROTATION_RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [shouldRotate]);

  return {
    code: openWindow && !isExpired ? openWindow.code : null,
    remainingSeconds: Math.min(remainingSeconds, CODE_LIFETIME_SECONDS),
  };
}

/** The code that students copy, for the header of Open attendance. It keeps the screen awake. */
export function RotatingCode({
  lessonId,
  controls,
}: {
  lessonId: string;
  controls: WindowControls;
}): ReactNode {
  // On Android, releasing the lock rejects when the activity has already been destroyed.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const fontSize = Math.min(
    useWindowDimensions().width * FONT_SIZE_PER_WINDOW_WIDTH,
    MAX_FONT_SIZE,
  );
  const { code, remainingSeconds } = useRotatingCode(lessonId, controls);

  if (!code && isOnline && controls.opening.failure) {
    return (
      <SubmitButton
        variant="accent"
        label={t('common.tryAgain')}
        status={controls.opening}
        onPress={controls.requestCode}
      />
    );
  }

  const digits = code ?? CODE_PLACEHOLDER;
  const waitingMessage = t(isOnline ? 'attendance.window.rotating' : 'attendance.window.offline');
  return (
    <View style={styles.container}>
      <AppText
        aria-hidden={!code}
        aria-label={t('attendance.window.codeLabel', { digits: [...digits].join(' ') })}
        color="onHeader"
        allowFontScaling={false}
        numberOfLines={1}
        style={[styles.code, { fontSize, lineHeight: fontSize * 1.15 }]}
      >
        {`${digits.slice(0, 3)} ${digits.slice(3)}`}
      </AppText>
      <View style={styles.countdown}>
        <ProgressBar
          fraction={remainingSeconds / CODE_LIFETIME_SECONDS}
          color="accent"
          trackColor="headerControl"
        />
      </View>
      <AppText
        variant="caption"
        color="onHeaderSecondary"
        align="center"
        maxFontSizeMultiplier={FIXED_FRAME_MAX_FONT_SCALE}
      >
        {code ? t('attendance.window.countdown', { count: remainingSeconds }) : waitingMessage}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.md, paddingBottom: spacing.xs },
  code: { fontFamily: fontFamilies.bold, fontVariant: ['tabular-nums'], letterSpacing: 3 },
  countdown: { width: '78%' },
});
