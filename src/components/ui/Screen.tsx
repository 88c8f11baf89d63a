import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { createContext, type ReactNode, useContext, useState } from 'react';
import { type ScrollViewProps, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, spacing } from '../../constants/theme';
import { createStylesHook } from '../../contexts/ThemeContext';
import { ScreenFooter } from './ScreenFooter';
import { ScreenHeader, type TitleAction } from './ScreenHeader';
import { Toast } from './Toast';

interface ScreenLayout {
  /** Padding that keeps scrolling content clear of the header and the home indicator. */
  contentPadding: { paddingTop: number; paddingBottom: number; paddingHorizontal: number };
  footerHeight: number;
  isHeaderOverlapped?: boolean;
  handleScroll?: ScrollViewProps['onScroll'];
}

const ScreenLayoutContext = createContext<ScreenLayout>({
  contentPadding: { paddingTop: 0, paddingBottom: 0, paddingHorizontal: 0 },
  footerHeight: 0,
});

export function useScreenLayout(): ScreenLayout {
  return useContext(ScreenLayoutContext);
}

export interface ScreenProps {
  title: string;
  overline: string;
  /** Makes the title pressable. */
  titleAction?: TitleAction;
  /** Controls at the right of the title. */
  headerActions?: ReactNode;
  /** Content below the title, on the gradient. */
  headerContent?: ReactNode;
  /** Makes the first card of the content overlap the header, until it is scrolled. */
  isHeaderOverlapped?: boolean;
  /** The main action, which stays above the keyboard. */
  footer?: ReactNode;
  /** A ScreenScrollView or a ScreenList, normally inside a QueryView. */
  children: ReactNode;
}

/** The frame of a signed-in screen. A tab gets the avatar; any other screen the back button. */
export function Screen({
  title,
  overline,
  titleAction,
  headerActions,
  headerContent,
  isHeaderOverlapped = false,
  footer,
  children,
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const [footerHeight, setFooterHeight] = useState(0);
  const [isScrolled, setIsScrolled] = useState(false);
  const handleScroll: ScreenLayout['handleScroll'] = ({ nativeEvent }) =>
    setIsScrolled(nativeEvent.contentOffset.y > spacing.lg);
  const bottomInset = isTab ? 0 : insets.bottom;
  const contentPadding = {
    paddingTop: isHeaderOverlapped ? 0 : radius.header + spacing.lg,
    paddingBottom: spacing.lg + (footer ? 0 : bottomInset),
    paddingHorizontal: spacing.lg,
  };

  return (
    <View style={[styles.screen, { paddingLeft: insets.left, paddingRight: insets.right }]}>
      <ScreenHeader
        title={title}
        overline={overline}
        titleAction={titleAction}
        isTab={isTab}
        isOverlapped={isHeaderOverlapped}
        isBelowContent={isHeaderOverlapped && !isScrolled}
        actions={headerActions}
      >
        {headerContent}
      </ScreenHeader>
      <View style={styles.content}>
        <ScreenLayoutContext
          value={{ contentPadding, footerHeight, isHeaderOverlapped, handleScroll }}
        >
          {children}
        </ScreenLayoutContext>
        {isFocused && <Toast position={{ bottom: contentPadding.paddingBottom }} />}
      </View>
      {Boolean(footer) && (
        <ScreenFooter bottomInset={bottomInset} onHeightChange={setFooterHeight}>
          {footer}
        </ScreenFooter>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    // The content starts behind the header's rounded corners.
    content: { flex: 1, marginTop: -radius.header },
  }),
);
