import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from '../../constants/theme';

interface RowProps extends ViewProps {
  gap?: keyof typeof spacing;
  /** Pushes the first and last child to opposite edges. */
  isJustified?: boolean;
  isWrapping?: boolean;
}

export function Row({
  gap = 'md',
  isJustified,
  isWrapping,
  style,
  ...viewProps
}: RowProps): ReactNode {
  return (
    <View
      style={[
        styles.row,
        { columnGap: spacing[gap] },
        isJustified && styles.justified,
        isWrapping && styles.wrapping,
        style,
      ]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  justified: { justifyContent: 'space-between' },
  wrapping: { flexWrap: 'wrap', rowGap: spacing.xs },
});
