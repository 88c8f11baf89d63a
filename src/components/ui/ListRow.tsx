import type { ReactNode } from 'react';
import { type AccessibilityProps, StyleSheet, useWindowDimensions, View } from 'react-native';
import { FIXED_FRAME_MAX_FONT_SCALE, sizes, spacing } from '../../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** With large text, `trailing` moves below the text rather than leave it narrower than this. */
const MIN_LARGE_TEXT_WIDTH = 200;

export interface ListRowProps extends AccessibilityProps {
  title: string;
  subtitle?: ReactNode;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
  /** Defaults to true for a row that has `onPress` and no `trailing`. */
  hasChevron?: boolean;
}

/** One row of a RowGroup or a GroupedRow. */
export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  onPress,
  hasChevron = Boolean(onPress && !trailing),
  ...accessibilityProps
}: ListRowProps): ReactNode {
  const isLargeText = useWindowDimensions().fontScale > FIXED_FRAME_MAX_FONT_SCALE;
  const details = (
    <>
      <View style={isLargeText ? styles.largeText : styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        {Boolean(subtitle) && (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        )}
      </View>
      {Boolean(trailing) && (
        <View style={{ maxWidth: isLargeText ? '100%' : '45%' }}>{trailing}</View>
      )}
    </>
  );
  const content = (
    <>
      {leading}
      {isLargeText ? <View style={styles.wrappingDetails}>{details}</View> : details}
      {hasChevron && <Icon name="chevron-forward" size={18} />}
    </>
  );

  return onPress ? (
    <Touchable onPress={() => onPress()} style={styles.row} {...accessibilityProps}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row} {...accessibilityProps}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
  },
  text: { flex: 1 },
  largeText: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_LARGE_TEXT_WIDTH },
  wrappingDetails: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
});
