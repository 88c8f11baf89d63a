import { describe, expect, it } from 'vitest';
import { chooseColorIndex } from './color';

describe('chooseColorIndex', () => {
  it.each([
    [[], 0],
    [[0, 1, 3], 2],
    [[0, 1, 2, 3, 4, 5, 6, 7, 0, 1], 2],
  ])('after the colours %j returns %i', (colorIndexes, expectedIndex) => {
    const modules = colorIndexes.map((colorIndex) => ({ year: 1, colorIndex }));

    expect(chooseColorIndex(1, modules)).toBe(expectedIndex);
  });

  it('ignores the modules of other years', () => {
    expect(chooseColorIndex(2, [{ year: 1, colorIndex: 0 }])).toBe(0);
  });
});
