import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getTileColor, radius, sizes } from '../../constants/theme';
import { useModuleColor } from '../../contexts/ThemeContext';
import { Icon, type IconName } from './Icon';

const ULTRAMARINE_COLOR_INDEX = 2;

interface TileProps {
  color: string;
  size?: number;
  isRound?: boolean;
  children: ReactNode;
}

/** A decorative square in `color` at 12%. */
export function Tile({ color, size = sizes.touchTarget, isRound, children }: TileProps): ReactNode {
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        isRound && styles.round,
        { width: size, height: size, backgroundColor: getTileColor(color) },
      ]}
    >
      {children}
    </View>
  );
}

interface IconTileProps {
  icon: IconName;
  /** Index into the module colours. */
  colorIndex?: number;
  /** A theme colour value, which replaces `colorIndex`. */
  color?: string;
}

export function IconTile({
  icon,
  colorIndex = ULTRAMARINE_COLOR_INDEX,
  color,
}: IconTileProps): ReactNode {
  const moduleColor = useModuleColor(colorIndex);
  return (
    <Tile color={color ?? moduleColor}>
      <Icon name={icon} size={21} tintColor={color ?? moduleColor} />
    </Tile>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.tile },
  round: { borderRadius: radius.pill },
});
