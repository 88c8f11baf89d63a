import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing } from '../../../constants/theme';
import { createStylesHook } from '../../../contexts/ThemeContext';
import { AppText } from '../AppText';

interface FieldFrameProps {
  errorMessage?: string;
  hint?: string;
  isFocused?: boolean;
  children: ReactNode;
}

/** The border of a field, with its error or hint below. */
export function FieldFrame({
  errorMessage,
  hint,
  isFocused = false,
  children,
}: FieldFrameProps): ReactNode {
  const styles = useStyles();
  const hasError = errorMessage !== undefined;
  const message = errorMessage ?? hint;
  return (
    <View style={styles.field}>
      <View
        style={[styles.frame, isFocused && styles.focusedFrame, hasError && styles.invalidFrame]}
      >
        {children}
      </View>
      {message !== undefined && (
        <AppText
          role={hasError ? 'alert' : undefined}
          variant="caption"
          color={hasError ? 'danger' : 'textSecondary'}
          style={styles.message}
        >
          {message}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    field: { gap: spacing.xs },
    frame: {
      overflow: 'hidden',
      borderRadius: radius.control,
      borderWidth: 1.5,
      borderColor: colors.controlBorder,
      backgroundColor: colors.surface,
    },
    focusedFrame: { borderColor: colors.primary },
    invalidFrame: { borderColor: colors.danger },
    message: { paddingHorizontal: spacing.xs },
  }),
);
