import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { pigments } from '../../constants/theme';
import { illustrationMotifs, type IllustrationName } from './illustrationMotifs';

interface IllustrationProps {
  name: IllustrationName;
  size: number;
  easelColor?: string;
}

/** The logo's easel, with the motif `name` on its canvas. */
export function Illustration({
  name,
  size,
  easelColor = pigments.ochre,
}: IllustrationProps): ReactNode {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 200 200">
        <Path
          d="M100 14 52 188M100 14l48 174M100 130v42"
          stroke={easelColor}
          strokeWidth={9}
          strokeLinecap="round"
        />
        <Rect x={42} y={40} width={116} height={88} rx={9} fill={pigments.canvas} />
        {illustrationMotifs[name]}
        <Rect x={32} y={127} width={136} height={11} rx={5.5} fill={easelColor} />
      </Svg>
    </View>
  );
}
