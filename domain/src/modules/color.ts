import { countBy, minBy, range } from 'es-toolkit';
import { type Module, MODULE_COLOR_COUNT } from './types';

/** Colours are balanced against a sample, so that reads do not grow with the catalogue. */
export const COLOR_SAMPLE_SIZE = 200;

/** Returns the `colorIndex` that the fewest `modules` of `year` use; on a tie, the lowest. */
export function chooseColorIndex(
  year: number,
  modules: Pick<Module, 'year' | 'colorIndex'>[],
): number {
  const useCounts = countBy(
    modules.filter((module) => module.year === year),
    ({ colorIndex }) => colorIndex,
  );
  return minBy(range(MODULE_COLOR_COUNT), (colorIndex) => useCounts[colorIndex] ?? 0) ?? 0;
}
