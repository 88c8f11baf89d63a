import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import {
  FIXED_FRAME_MAX_FONT_SCALE,
  fontFamilies,
  radius,
  sizes,
  spacing,
  typography,
} from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Row';

const PALETTES = {
  content: { background: 'surfaceMuted', text: 'text', secondary: 'textSecondary' },
  header: { background: 'headerControl', text: 'onHeader', secondary: 'onHeaderSecondary' },
} as const;

interface SearchBarProps {
  /** The placeholder and the accessible name. */
  label: string;
  value: string;
  onChange: (value: string) => void;
  placement?: keyof typeof PALETTES;
}

export function SearchBar({
  label,
  value,
  onChange,
  placement = 'content',
}: SearchBarProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const palette = PALETTES[placement];
  return (
    <Row gap="sm" style={[styles.bar, { backgroundColor: colors[palette.background] }]}>
      <Icon name="search" size={18} color={palette.secondary} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors[palette.secondary]}
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={FIXED_FRAME_MAX_FONT_SCALE}
        style={[styles.input, { color: colors[palette.text] }]}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          color={palette.secondary}
          label={t('common.search.clear')}
          onPress={() => onChange('')}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingLeft: spacing.md, borderRadius: radius.tile },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    outlineWidth: 0,
    outlineStyle: 'solid',
    fontFamily: fontFamilies.medium,
    fontSize: typography.body.fontSize,
  },
});
