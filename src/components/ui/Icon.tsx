import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons';
import type { ReactNode } from 'react';
import type { ColorName } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** A module colour, which replaces `color`. */
  tintColor?: string;
}

/** Decorative: the control or text beside it carries the accessible name. */
export function Icon({
  name,
  size = 20,
  color = 'textSecondary',
  tintColor,
}: IconProps): ReactNode {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={tintColor ?? colors[color]} />;
}
