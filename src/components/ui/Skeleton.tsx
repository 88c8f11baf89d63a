import { range } from 'es-toolkit';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { radius, sizes, spacing } from '../../constants/theme';
import { createStylesHook } from '../../contexts/ThemeContext';
import { Card } from './Card';
import { Row } from './Row';
import { RowGroup } from './RowGroup';

const PULSE_DURATION_MS = 800;

/** `cards`: a list of cards. `rows`: one card of rows. `detail`: a summary card above rows. */
export type SkeletonShape = 'cards' | 'rows' | 'detail';

const SHAPES = {
  cards: { cardCount: 3, rowCount: 0 },
  rows: { cardCount: 0, rowCount: 6 },
  detail: { cardCount: 1, rowCount: 4 },
};

function SkeletonRow(): ReactNode {
  const styles = useStyles();
  return (
    <Row style={styles.row}>
      <View style={styles.tile} />
      <View style={styles.lines}>
        <View style={[styles.line, styles.titleLine]} />
        <View style={[styles.line, styles.captionLine]} />
      </View>
    </Row>
  );
}

export function Skeleton({ shape }: { shape: SkeletonShape }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { cardCount, rowCount } = SHAPES[shape];
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(
    () => opacity.set(withRepeat(withTiming(0.4, { duration: PULSE_DURATION_MS }), -1, true)),
    [opacity],
  );

  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.stack}>
      {range(cardCount).map((index) => (
        <Card key={index}>
          <Animated.View style={[styles.stack, pulseStyle]}>
            <SkeletonRow />
            <View style={styles.line} />
            <View style={[styles.line, styles.captionLine]} />
          </Animated.View>
        </Card>
      ))}
      {rowCount > 0 && (
        <RowGroup>
          {range(rowCount).map((index) => (
            <Animated.View key={index} style={pulseStyle}>
              <SkeletonRow />
            </Animated.View>
          ))}
        </RowGroup>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    stack: { gap: spacing.md },
    row: { paddingVertical: 10 },
    tile: {
      width: sizes.touchTarget,
      height: sizes.touchTarget,
      borderRadius: radius.tile,
      backgroundColor: colors.surfaceMuted,
    },
    lines: { flex: 1, gap: spacing.sm },
    line: { height: 12, borderRadius: radius.pill, backgroundColor: colors.surfaceMuted },
    titleLine: { width: '70%' },
    captionLine: { width: '45%' },
  }),
);
