import type { ReactNode } from 'react';
import { type Tone, tones } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { Icon, type IconName } from './Icon';
import { Tile } from './Tile';

interface StatusIconProps {
  icon: IconName;
  tone: Tone;
  size?: number;
}

export function StatusIcon({ icon, tone, size = 28 }: StatusIconProps): ReactNode {
  const { colors } = useTheme();
  const { foreground } = tones[tone];
  return (
    <Tile color={colors[foreground]} size={size} isRound>
      <Icon name={icon} size={size * 0.6} color={foreground} />
    </Tile>
  );
}
