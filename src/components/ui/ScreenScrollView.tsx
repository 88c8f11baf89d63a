import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { OfflineBanner } from './OfflineBanner';
import { useScreenLayout } from './Screen';
import { useRefreshControl } from './useRefreshControl';

/** Content of bounded length, with the offline banner and pull to refresh. */
export function ScreenScrollView({ children }: { children: ReactNode }): ReactNode {
  const { contentPadding, handleScroll } = useScreenLayout();
  const refreshControl = useRefreshControl();
  return (
    <ScrollView
      refreshControl={refreshControl}
      onScroll={handleScroll}
      scrollEventThrottle={16}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, contentPadding]}
    >
      <OfflineBanner />
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: spacing.md } });
