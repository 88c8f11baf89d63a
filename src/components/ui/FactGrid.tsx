import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { AppText } from './AppText';

const MIN_COLUMN_WIDTHS = { 2: 112, 3: 80 };

export interface Fact {
  label: string;
  value: string;
  caption?: string;
}

/** Labelled values in up to `columnCount` columns; fewer on a narrow screen or with large text. */
export function FactGrid({ facts, columnCount }: { facts: Fact[]; columnCount: 2 | 3 }): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  // The second bound leaves no room for a further column on a wide screen.
  const flexBasis = Math.max(MIN_COLUMN_WIDTHS[columnCount] * fontScale, width / (columnCount + 1));
  return (
    <View style={styles.grid}>
      {facts.map(({ label, value, caption }) => (
        <View key={label} accessible style={[styles.fact, { flexBasis }]}>
          <AppText variant="overline" color="textSecondary">
            {label}
          </AppText>
          <AppText variant="heading">{value}</AppText>
          {caption !== undefined && (
            <AppText variant="caption" color="textSecondary">
              {caption}
            </AppText>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, rowGap: spacing.md },
  fact: { flexGrow: 1, flexShrink: 1 },
});
