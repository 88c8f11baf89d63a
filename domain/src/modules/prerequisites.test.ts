import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { findPrerequisiteCycle } from './prerequisites';

function buildGraph(edges: Record<string, string[]>) {
  return new Map(Object.entries(edges).map(([id, prerequisiteIds]) => [id, { prerequisiteIds }]));
}

describe('findPrerequisiteCycle', () => {
  it.each([
    ['a module that requires itself', { A: ['A'] }, ['A', 'A']],
    ['an indirect cycle', { A: ['D', 'B'], B: ['C'], C: ['A'], D: [] }, ['A', 'B', 'C', 'A']],
    ['the shorter of two cycles', { A: ['B', 'C'], B: ['C'], C: ['A'] }, ['A', 'C', 'A']],
  ])('finds %s', (_name, edges, expectedCycle) => {
    expect(findPrerequisiteCycle('A', buildGraph(edges))).toEqual(expectedCycle);
  });

  it.each([
    ['two paths to one prerequisite', { A: ['B', 'C'], B: ['D'], C: ['D'], D: [] }],
    ['a cycle that excludes the module', { A: ['B'], B: ['C'], C: ['B'] }],
    ['an unknown prerequisite', { A: ['B'] }],
  ])('returns null for %s', (_name, edges) => {
    expect(findPrerequisiteCycle('A', buildGraph(edges))).toBeNull();
  });

  it('terminates on 60 modules that each require every later one', () => {
    const edges = range(60).map((index) => [index, range(index + 1, 60).map(String)]);

    expect(findPrerequisiteCycle('0', buildGraph(Object.fromEntries(edges)))).toBeNull();
  });
});
