import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing } from '../../constants/theme';
import { createStylesHook } from '../../contexts/ThemeContext';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Illustration } from './Illustration';
import type { IllustrationName } from './illustrationMotifs';

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message: string;
  action?: ButtonProps;
}

export function EmptyState({ illustration, title, message, action }: EmptyStateProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.circle}>
        <Illustration name={illustration} size={136} />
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
    circle: {
      marginBottom: spacing.md,
      padding: 26,
      borderRadius: radius.pill,
      backgroundColor: colors.primaryTint,
    },
    action: { marginTop: spacing.sm, paddingHorizontal: spacing.xl },
  }),
);
