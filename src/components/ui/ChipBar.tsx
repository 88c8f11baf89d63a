import {
  createContext,
  type ReactNode,
  type RefObject,
  useContext,
  useEffect,
  useRef,
  useState,
} from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { radius, sizes, spacing } from '../../constants/theme';
import { createStylesHook } from '../../contexts/ThemeContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const ScrollViewContext = createContext<RefObject<ScrollView | null> | null>(null);

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  trailingIcon?: IconName;
}

/** Inside a ChipBar, a chip scrolls to the centre when it is selected. */
export function Chip({ label, isSelected, onPress, trailingIcon }: ChipProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'text';
  const scrollView = useContext(ScrollViewContext);
  const screenWidth = useWindowDimensions().width;
  const [centerX, setCenterX] = useState(0);

  useEffect(() => {
    if (isSelected) scrollView?.current?.scrollTo({ x: Math.max(0, centerX - screenWidth / 2) });
  }, [centerX, isSelected, screenWidth, scrollView]);

  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      onPress={() => onPress()}
      onLayout={({ nativeEvent: { layout } }) => setCenterX(layout.x + layout.width / 2)}
      style={[styles.chip, isSelected && styles.selectedChip]}
    >
      <AppText variant="bodyStrong" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
    </Touchable>
  );
}

/** A row of chips that scrolls from edge to edge of a screen's padded content. */
export function ChipBar({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const scrollView = useRef<ScrollView>(null);
  return (
    <ScrollView
      ref={scrollView}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.barContent}
    >
      <ScrollViewContext value={scrollView}>{children}</ScrollViewContext>
    </ScrollView>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    bar: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
    barContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
    chip: {
      minHeight: sizes.touchTarget,
      maxWidth: 260,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      paddingHorizontal: spacing.lg,
      borderRadius: radius.pill,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    selectedChip: { borderColor: colors.primary, backgroundColor: colors.primary },
    label: { fontSize: 14 },
  }),
);
