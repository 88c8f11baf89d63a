import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { pigments } from '../../constants/theme';

const { canvas, gold, ultramarine, vermilion, viridian } = pigments;

/** The picture on the easel's canvas, which spans x 42 to 158 and y 40 to 128. */
export const illustrationMotifs = {
  logo: (
    <G>
      <Circle cx={126} cy={68} r={14} fill={vermilion} />
      <Path d="M52 118 84 64l32 54z" fill={ultramarine} />
      <Path d="M98 118a25 25 0 0 1 50 0z" fill={viridian} />
    </G>
  ),
  exams: (
    <G>
      <Path d="m88 88-14 30 15-3 8 8 5-30z" fill={ultramarine} />
      <Path d="m112 88 14 30-15-3-8 8-5-30z" fill={viridian} />
      <Circle cx={100} cy={74} r={24} fill={vermilion} />
      <Circle cx={100} cy={74} r={12} fill={gold} />
    </G>
  ),
  attendance: (
    <G>
      <Rect x={58} y={84} width={22} height={34} rx={6} fill={vermilion} />
      <Rect x={89} y={68} width={22} height={50} rx={6} fill={viridian} />
      <Rect x={120} y={52} width={22} height={66} rx={6} fill={ultramarine} />
    </G>
  ),
  studyPlan: (
    <G>
      <Path d="M54 118v-16h30V86h30V70h32v48z" fill={ultramarine} />
      <Path d="M114 118a32 32 0 0 1 32-32v32z" fill={viridian} />
      <Circle cx={98} cy={73} r={11} fill={vermilion} />
    </G>
  ),
  notices: (
    <G>
      <Circle cx={100} cy={109} r={9} fill={viridian} />
      <Path d="M68 106l9-12V78a23 23 0 0 1 46 0v16l9 12z" fill={ultramarine} />
      <Circle cx={121} cy={62} r={11} fill={vermilion} />
    </G>
  ),
  modules: (
    <G>
      <Rect x={60} y={54} width={20} height={64} rx={4} fill={ultramarine} />
      <Rect x={84} y={66} width={18} height={52} rx={4} fill={viridian} />
      <Path d="m104 64 18-6 20 54-18 6z" fill={vermilion} />
      <Rect x={60} y={64} width={20} height={6} fill={gold} />
    </G>
  ),
  rooms: (
    <G>
      <Path d="M58 118V78a24 24 0 0 1 48 0v40z" fill={ultramarine} />
      <Circle cx={96} cy={92} r={4} fill={gold} />
      <Circle cx={130} cy={70} r={13} fill={vermilion} />
      <Rect x={117} y={94} width={26} height={24} rx={4} fill={viridian} />
    </G>
  ),
  people: (
    <G>
      <Circle cx={82} cy={68} r={15} fill={vermilion} />
      <Path d="M52 118a30 30 0 0 1 60 0z" fill={ultramarine} />
      <Circle cx={124} cy={78} r={12} fill={gold} />
      <Path d="M100 118a24 24 0 0 1 48 0z" fill={viridian} />
    </G>
  ),
  imports: (
    <G>
      <Rect x={56} y={54} width={88} height={16} rx={4} fill={ultramarine} />
      <Rect x={56} y={76} width={24} height={16} rx={4} fill={vermilion} />
      <Rect x={86} y={76} width={58} height={16} rx={4} fill={viridian} />
      <Rect x={56} y={98} width={24} height={16} rx={4} fill={gold} />
      <Rect x={86} y={98} width={38} height={16} rx={4} fill={viridian} />
    </G>
  ),
  search: (
    <G>
      <Path d="m110 94 20 20" stroke={vermilion} strokeWidth={11} strokeLinecap="round" />
      <Circle cx={94} cy={78} r={22} fill={canvas} stroke={ultramarine} strokeWidth={9} />
      <Path d="M82 78a12 12 0 0 0 24 0z" fill={viridian} />
    </G>
  ),
  offline: (
    <G>
      <Circle cx={124} cy={70} r={16} fill={vermilion} />
      <Path d="M74 112a17 17 0 0 1 0-34 25 25 0 0 1 48 4 15 15 0 0 1 2 30z" fill={ultramarine} />
    </G>
  ),
  error: (
    <G>
      <Path d="M62 116l38-66 38 66z" fill={vermilion} />
      <Rect x={96} y={74} width={8} height={23} rx={4} fill={canvas} />
      <Circle cx={100} cy={106} r={4.5} fill={canvas} />
    </G>
  ),
} satisfies Record<string, ReactElement>;

export type IllustrationName = keyof typeof illustrationMotifs;
