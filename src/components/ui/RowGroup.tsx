import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing } from '../../constants/theme';
import { createStylesHook } from '../../contexts/ThemeContext';
import { Card } from './Card';

/** A card of a few rows, with a divider between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card style={styles.group}>
      {rows.map((row, index) => (
        <View key={row.key} style={index > 0 && styles.divider}>
          {row}
        </View>
      ))}
    </Card>
  );
}

interface GroupedRowProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** An item of a virtualised list that looks like one row of a RowGroup. */
export function GroupedRow({ isFirst, isLast, children }: GroupedRowProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.item, isFirst && styles.firstItem, isLast && styles.lastItem]}>
      <View style={!isFirst && styles.divider}>{children}</View>
    </View>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    group: { gap: 0, paddingVertical: 2 },
    divider: { borderTopWidth: 1, borderTopColor: colors.border },
    item: { paddingHorizontal: spacing.lg, backgroundColor: colors.surface },
    firstItem: {
      paddingTop: 2,
      borderTopLeftRadius: radius.card,
      borderTopRightRadius: radius.card,
    },
    lastItem: {
      marginBottom: spacing.md,
      paddingBottom: 2,
      borderBottomLeftRadius: radius.card,
      borderBottomRightRadius: radius.card,
    },
  }),
);
