import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FIXED_FRAME_MAX_FONT_SCALE, radius, sizes, spacing } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { AppText } from './AppText';
import type { Option } from './option';
import { Touchable } from './Touchable';

const SEGMENT_INSET = 3;

const PALETTES = {
  content: {
    track: 'surfaceMuted',
    thumb: 'surfaceSelected',
    label: 'text',
    selectedLabel: 'text',
  },
  header: {
    track: 'headerControl',
    thumb: 'onHeader',
    label: 'onHeader',
    selectedLabel: 'onAccent',
  },
} as const;

interface SegmentedControlProps<Value> {
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  placement?: keyof typeof PALETTES;
}

export function SegmentedControl<Value>({
  options,
  value,
  onChange,
  placement = 'content',
}: SegmentedControlProps<Value>): ReactNode {
  const { colors } = useTheme();
  const palette = PALETTES[placement];
  return (
    <View role="radiogroup" style={[styles.track, { backgroundColor: colors[palette.track] }]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.thumb, isSelected && { backgroundColor: colors[palette.thumb] }]}>
              <AppText
                variant="bodyStrong"
                color={isSelected ? palette.selectedLabel : palette.label}
                align="center"
                maxFontSizeMultiplier={FIXED_FRAME_MAX_FONT_SCALE}
                style={styles.label}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radius.tile },
  segment: { flexGrow: 1, flexShrink: 1, minHeight: sizes.touchTarget, padding: SEGMENT_INSET },
  thumb: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radius.tile - SEGMENT_INSET,
  },
  label: { fontSize: 14 },
});
