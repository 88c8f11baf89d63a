import { getInitials } from '@cavalletto/domain/people/names';
import { sumBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useModuleColor } from '../../contexts/ThemeContext';
import { AppText } from './AppText';
import { Tile } from './Tile';

/** Initials in a circle. The colour depends on `fullName` alone, so it is the same everywhere. */
export function Avatar({ fullName }: { fullName: string }): ReactNode {
  const color = useModuleColor(sumBy([...fullName], (character) => character.charCodeAt(0)));
  return (
    <Tile color={color} size={40} isRound>
      <AppText variant="captionStrong" allowFontScaling={false} style={{ color }}>
        {getInitials(fullName)}
      </AppText>
    </Tile>
  );
}
