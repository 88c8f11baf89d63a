import { readFileSync } from 'node:fs';
import {
  type Module,
  MODULE_COLOR_COUNT,
  type Programme,
  type Room,
} from '@cavalletto/domain/modules/types';
import { compact, sumBy } from 'es-toolkit';
import Papa from 'papaparse';
import { PROGRAMME_ID } from './people';

type PlanRow = Record<
  'code' | 'title' | 'year' | 'hours' | 'credits' | 'prerequisite_codes' | 'assessment',
  string
>;

const MODULE_CODES_BY_TEACHER_ID = {
  'elena-conti': ['PIT1', 'PIT2', 'PIT3', 'FIN'],
  'davide-marino': ['ANA1', 'ANA2', 'DIS'],
  'chiara-lombardi': ['STA1', 'STA2', 'ULT'],
  'stefano-galli': ['TEC1', 'TEC2', 'CRO', 'DEC'],
  'irene-fabbri': ['INC', 'ILL', 'TIR'],
  'tommaso-serra': ['EST', 'FEN', 'LEG'],
  'helen-whitaker': ['ING'],
  'lorenzo-caruso': ['FOT', 'INF', 'MET', 'EXT'],
};

function getTeacherId(code: string): string {
  const entry = Object.entries(MODULE_CODES_BY_TEACHER_ID).find(([, codes]) =>
    codes.includes(code),
  );
  if (!entry) throw new Error(`Module code ${code} has no teacher`);
  return entry[0];
}

/** Returns the Pittura plan. The id of each module is its code. */
export function createModules(now: number): Module[] {
  const csv = readFileSync('dev/demo/painting-study-plan.csv', 'utf8');
  return Papa.parse<PlanRow>(csv, { header: true, skipEmptyLines: true }).data.map(
    (row, index) => ({
      id: row.code,
      code: row.code,
      title: row.title,
      year: Number(row.year),
      hours: Number(row.hours),
      credits: Number(row.credits),
      prerequisiteIds: compact(row.prerequisite_codes.split(' ')),
      teacherId: getTeacherId(row.code),
      substituteTeacherIds: [],
      isGraded: row.assessment === 'graded',
      isArchived: false,
      colorIndex: index % MODULE_COLOR_COUNT,
      updatedAt: now,
    }),
  );
}

export function createProgramme(modules: Module[], now: number): Programme {
  return {
    id: PROGRAMME_ID,
    name: 'Pittura',
    requiredCredits: sumBy(modules, ({ credits }) => credits),
    moduleIds: modules.map(({ id }) => id),
    isArchived: false,
    updatedAt: now,
  };
}

export function createRooms(now: number): Room[] {
  const rooms = [
    { id: 'aula-magna', name: 'Aula Magna', kind: 'classroom', capacity: 120 },
    { id: 'aula-4', name: 'Aula 4', kind: 'classroom', capacity: 30 },
    { id: 'aula-7', name: 'Aula 7', kind: 'classroom', capacity: 36 },
    { id: 'aula-12', name: 'Aula 12', kind: 'classroom', capacity: 40 },
    { id: 'gipsoteca', name: 'Gipsoteca', kind: 'workshop', capacity: 30 },
    { id: 'pittura', name: 'Laboratorio di Pittura', kind: 'workshop', capacity: 28 },
    { id: 'incisione', name: 'Stamperia', kind: 'workshop', capacity: 24 },
    { id: 'fotografia', name: 'Sala di posa', kind: 'workshop', capacity: 22 },
  ] as const;
  return rooms.map((room) => ({ ...room, isArchived: false, updatedAt: now }));
}
