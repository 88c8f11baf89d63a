import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radius, sizes, spacing } from '../../constants/theme';
import { createStylesHook } from '../../contexts/ThemeContext';
import { usePendingLessons } from '../../hooks/attendance/usePendingLessons';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

/** Tells staff how many lessons are pending, and opens their list. Renders nothing for none. */
export function PendingAttendanceLink(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const pending = usePendingLessons().data;
  if (!pending || pending.lessons.length === 0) return null;

  const label = t(
    pending.hasNextPage ? 'attendance.pending.linkOverflow' : 'attendance.pending.link',
    {
      count: pending.lessons.length,
    },
  );
  return (
    <Touchable
      aria-label={label}
      onPress={() => navigation.navigate('PendingAttendance')}
      style={styles.link}
    >
      <Icon name="time-outline" size={18} color="warning" />
      <AppText variant="captionStrong" color="warning" style={styles.label}>
        {label}
      </AppText>
      <Icon name="chevron-forward" size={16} color="warning" />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    link: {
      minHeight: sizes.touchTarget,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 10,
      paddingHorizontal: 14,
      paddingVertical: spacing.sm,
      borderRadius: radius.control,
      backgroundColor: colors.warningTint,
    },
    label: { flex: 1 },
  }),
);
