import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { radius, spacing } from '../../constants/theme';
import { createStylesHook } from '../../contexts/ThemeContext';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Illustration } from './Illustration';
import type { IllustrationName } from './illustrationMotifs';
import { useScreenLayout } from './Screen';

/** On a shorter screen the full illustration pushes the action out of view. */
const MIN_REGULAR_HEIGHT = 700;

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message: string;
  action?: ButtonProps;
}

export function EmptyState({ illustration, title, message, action }: EmptyStateProps): ReactNode {
  const styles = useStyles();
  const { isHeaderOverlapped } = useScreenLayout();
  const isShortScreen = useWindowDimensions().height < MIN_REGULAR_HEIGHT;
  return (
    <View style={[styles.container, isShortScreen && !isHeaderOverlapped && styles.shortContainer]}>
      <View style={[styles.circle, isShortScreen && styles.smallCircle]}>
        <Illustration name={illustration} size={isShortScreen ? 72 : 136} />
      </View>
      <AppText role="heading" variant="title" align="center">
        {title}
      </AppText>
      <AppText color="textSecondary" align="center">
        {message}
      </AppText>
      {action && <Button variant="tinted" isCompact style={styles.action} {...action} />}
    </View>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    container: {
      alignItems: 'center',
      gap: spacing.sm,
      paddingTop: 56,
      paddingBottom: spacing.xxl,
      paddingHorizontal: spacing.xxl,
    },
    shortContainer: { paddingTop: spacing.sm },
    circle: {
      marginBottom: spacing.md,
      padding: 26,
      borderRadius: radius.pill,
      backgroundColor: colors.primaryTint,
    },
    smallCircle: { marginBottom: 0, padding: 14 },
    action: { marginTop: spacing.sm, paddingHorizontal: spacing.xl },
  }),
);
