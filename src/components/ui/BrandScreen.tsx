import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { spacing } from '../../constants/theme';
import { GradientBackground } from './GradientBackground';
import { Icon, type IconName } from './Icon';
import { Toast } from './Toast';

const TOOL_ICONS: IconName[] = [
  'color-palette-outline',
  'easel-outline',
  'brush-outline',
  'shapes-outline',
  'camera-outline',
  'hammer-outline',
  'image-outline',
  'cut-outline',
  'prism-outline',
  'pencil-outline',
  'color-fill-outline',
];
const PATTERN_ROW_COUNT = 8;
const PATTERN_COLUMN_COUNT = 6;

function ToolPattern(): ReactNode {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      {range(PATTERN_ROW_COUNT).map((rowIndex) => (
        <View
          key={rowIndex}
          style={[
            styles.patternRow,
            {
              opacity: 0.13 * (1 - rowIndex / PATTERN_ROW_COUNT),
              left: rowIndex % 2 === 0 ? 16 : -16,
            },
          ]}
        >
          {range(rowIndex * PATTERN_COLUMN_COUNT, (rowIndex + 1) * PATTERN_COLUMN_COUNT).map(
            (iconIndex) => (
              <View
                key={iconIndex}
                style={{ transform: [{ rotate: `${((iconIndex % 5) - 2) * 12}deg` }] }}
              >
                <Icon
                  name={TOOL_ICONS[iconIndex % TOOL_ICONS.length] ?? 'brush-outline'}
                  size={26}
                  color="onHeader"
                />
              </View>
            ),
          )}
        </View>
      ))}
    </View>
  );
}

/** A full-screen gradient with the pattern of tools, for sign-in and confirmations. */
export function BrandScreen({
  children,
  footer,
}: {
  children: ReactNode;
  footer: ReactNode;
}): ReactNode {
  return (
    <View style={styles.screen}>
      <GradientBackground />
      <ToolPattern />
      <SafeAreaView style={styles.screen}>
        <View style={styles.screen}>
          <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
          <Toast position={{ bottom: spacing.sm }} />
        </View>
        <View style={styles.footer}>{footer}</View>
      </SafeAreaView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  patternRow: {
    height: 58,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-around',
  },
  content: { flexGrow: 1, gap: spacing.lg, padding: spacing.xl },
  footer: { gap: spacing.md, paddingHorizontal: spacing.xl, paddingVertical: spacing.md },
});
