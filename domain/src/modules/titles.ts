import type { Module } from './types';

export function joinTitles(modules: Pick<Module, 'title'>[]): string {
  return modules.map(({ title }) => title).join(', ');
}
