import { type TimeRange, toDateKey } from '@cavalletto/domain/common/time';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { FIXED_FRAME_MAX_FONT_SCALE, radius, sizes } from '../../constants/theme';
import { createStylesHook } from '../../contexts/ThemeContext';
import { useFormatDate } from '../../hooks/common/useFormatDate';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';

const CELL_INSET = 3;

interface SeriesDateGridProps {
  repeats: TimeRange[];
  skippedDateKeys: string[];
  onToggle: (dateKey: string) => void;
}

/** One checkbox for each repeat of a weekly lesson. An unchecked date is skipped. */
export function SeriesDateGrid({
  repeats,
  skippedDateKeys,
  onToggle,
}: SeriesDateGridProps): ReactNode {
  const formatDate = useFormatDate();
  const styles = useStyles();
  const width = useWindowDimensions().fontScale > FIXED_FRAME_MAX_FONT_SCALE ? '50%' : '25%';
  return (
    <View style={styles.grid}>
      {repeats.map(({ startsAt }) => {
        const dateKey = toDateKey(startsAt);
        const isSkipped = skippedDateKeys.includes(dateKey);
        return (
          <Touchable
            key={dateKey}
            role="checkbox"
            aria-label={formatDate(startsAt, 'longDate')}
            aria-checked={!isSkipped}
            onPress={() => onToggle(dateKey)}
            style={[styles.cell, { width }]}
          >
            <View style={[styles.date, isSkipped && styles.skippedDate]}>
              <AppText
                variant="captionStrong"
                color={isSkipped ? 'textSecondary' : 'primary'}
                style={isSkipped && styles.skippedText}
              >
                {formatDate(startsAt, 'dayMonth')}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_INSET },
    cell: { padding: CELL_INSET },
    date: {
      minHeight: sizes.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.tile,
      backgroundColor: colors.primaryTint,
    },
    skippedDate: { backgroundColor: colors.surfaceMuted },
    skippedText: { textDecorationLine: 'line-through' },
  }),
);
