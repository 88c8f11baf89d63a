import type { Module } from '@cavalletto/domain/modules/types';
import { capitalize } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useModuleColor } from '../../contexts/ThemeContext';
import { AppText } from './AppText';
import { Tile } from './Tile';

const MIN_MONOGRAM_WORD_LENGTH = 4;

/** Returns "Tp" for "Tecniche pittoriche 2", and "Pi" for "Pittura 2". */
function getMonogram(title: string): string {
  const words = title.split(/[\s'’]+/).filter((word) => word.length >= MIN_MONOGRAM_WORD_LENGTH);
  const initials = words.map((word) => word.charAt(0));
  return capitalize(initials.length > 1 ? `${initials[0]}${initials.at(-1)}` : title.slice(0, 2));
}

export function ModuleTile({
  module,
}: {
  module: Pick<Module, 'title' | 'colorIndex'>;
}): ReactNode {
  const color = useModuleColor(module.colorIndex);
  return (
    <Tile color={color}>
      <AppText variant="title" allowFontScaling={false} style={[styles.monogram, { color }]}>
        {getMonogram(module.title)}
      </AppText>
    </Tile>
  );
}

const styles = StyleSheet.create({ monogram: { fontSize: 18 } });
