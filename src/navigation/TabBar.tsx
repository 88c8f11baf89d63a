import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { AppText } from '../components/ui/AppText';
import { Icon } from '../components/ui/Icon';
import { Touchable } from '../components/ui/Touchable';
import { FIXED_FRAME_MAX_FONT_SCALE, fontFamilies, radius, spacing } from '../constants/theme';
import { createStylesHook } from '../contexts/ThemeContext';
import type { TabName } from './types';

const TAB_ICONS = {
  Calendar: 'calendar',
  StudyPlan: 'layers',
  Exams: 'ribbon',
  Attendance: 'stats-chart',
  Notices: 'notifications',
  Modules: 'library',
  People: 'people',
} as const;

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      accessibilityRole={Platform.OS === 'ios' ? 'tabbar' : 'tablist'}
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}
    >
      {state.routes.map((route, index) => {
        const name = route.name as TabName;
        const options = descriptors[route.key]?.options;
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'textSecondary';
        const label = t(`common.tabs.${name}`);
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={options?.tabBarAccessibilityLabel ?? label}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              <Icon
                name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
                size={22}
                color={color}
              />
              {options?.tabBarBadge !== undefined && (
                <View style={styles.badge}>
                  <AppText
                    variant="badge"
                    color="onPrimary"
                    allowFontScaling={false}
                    numberOfLines={1}
                  >
                    {options.tabBarBadge}
                  </AppText>
                </View>
              )}
            </View>
            <AppText
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={FIXED_FRAME_MAX_FONT_SCALE}
              style={styles.label}
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      borderTopWidth: 1,
      borderTopColor: colors.border,
      backgroundColor: colors.surface,
    },
    tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: spacing.sm },
    pill: {
      width: 54,
      height: 30,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.pill,
      backgroundColor: colors.surface,
    },
    selectedPill: { backgroundColor: colors.primaryTint },
    badge: {
      position: 'absolute',
      top: -3,
      right: 11,
      // Centres the badge on the icon's corner, whatever its width is.
      transform: [{ translateX: '50%' }],
      minWidth: 18,
      alignItems: 'center',
      paddingHorizontal: spacing.xs,
      paddingVertical: 1,
      borderRadius: radius.pill,
      backgroundColor: colors.danger,
    },
    label: { fontFamily: fontFamilies.semiBold, fontSize: 11, lineHeight: 16, letterSpacing: -0.1 },
  }),
);
