import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { type ColorName, radius, sizes } from '../../constants/theme';
import { createStylesHook } from '../../contexts/ThemeContext';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** `onHeader` draws the translucent frame of a header button. */
  color?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'onHeader',
  isDisabled = false,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        color === 'onHeader' && styles.onHeader,
        isDisabled && styles.disabled,
      ]}
    >
      <Icon name={icon} size={22} color={color} />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    button: {
      width: sizes.touchTarget,
      height: sizes.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.tile,
    },
    onHeader: {
      backgroundColor: colors.headerControl,
      borderWidth: 1,
      borderColor: colors.headerControlBorder,
    },
    disabled: { opacity: 0.45 },
  }),
);
