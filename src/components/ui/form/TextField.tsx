import { type ReactNode, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { StyleSheet, TextInput, type TextInputProps, useWindowDimensions } from 'react-native';
import { fontFamilies, spacing, typography } from '../../../constants/theme';
import { createStylesHook, useTheme } from '../../../contexts/ThemeContext';
import { AppText } from '../AppText';
import { FieldFrame } from './FieldFrame';
import type { FieldProps } from './fieldProps';

interface LabelledInputProps extends TextInputProps {
  label: string;
  hint?: string;
  errorMessage?: string;
}

function LabelledInput({
  label,
  hint,
  errorMessage,
  ...inputProps
}: LabelledInputProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  // The input extends behind the label, so a tap anywhere in the frame focuses it.
  const labelHeight = spacing.sm + typography.caption.lineHeight * useWindowDimensions().fontScale;
  return (
    <FieldFrame errorMessage={errorMessage} hint={hint} isFocused={isFocused}>
      <AppText aria-hidden variant="caption" color="textSecondary" style={styles.label}>
        {label}
      </AppText>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textSecondary}
        scrollEnabled={!inputProps.multiline}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          inputProps.multiline
            ? styles.multilineInput
            : { marginTop: -labelHeight, paddingTop: labelHeight },
        ]}
        {...inputProps}
      />
    </FieldFrame>
  );
}

type TextFieldProps<Values extends FieldValues, Input> = FieldProps<Values, Input> & TextInputProps;

export function TextField<Values extends FieldValues, Input>({
  control,
  name,
  ...inputProps
}: TextFieldProps<Values, Input>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <LabelledInput
      value={field.value ?? ''}
      onChangeText={field.onChange}
      errorMessage={fieldState.error?.message}
      {...inputProps}
    />
  );
}

/** Returns digits as a number and an empty text as null. Other text is left for the schema to refuse. */
function parseInteger(text: string): number | string | null {
  if (text === '') return null;
  return /^\d{1,9}$/.test(text) ? Number(text) : text;
}

export function IntegerField<Values extends FieldValues, Input>({
  control,
  name,
  ...inputProps
}: TextFieldProps<Values, Input>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <LabelledInput
      inputMode="numeric"
      value={String(field.value ?? '')}
      onChangeText={(text) => field.onChange(parseInteger(text))}
      errorMessage={fieldState.error?.message}
      {...inputProps}
    />
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    label: { paddingTop: spacing.sm, paddingHorizontal: 14 },
    input: {
      minHeight: 55,
      paddingHorizontal: 14,
      paddingBottom: spacing.sm,
      outlineWidth: 0,
      outlineStyle: 'solid',
      color: colors.text,
      fontFamily: fontFamilies.semiBold,
      fontSize: typography.body.fontSize,
    },
    multilineInput: { minHeight: 96, paddingTop: 2, textAlignVertical: 'top', ...typography.body },
  }),
);
