import { splitModuleCodes } from '@cavalletto/domain/imports/cells';
import type { Module } from '@cavalletto/domain/modules/types';
import type { Transaction } from 'firebase-admin/firestore';
import { COLOR_SAMPLE_SIZE } from '@cavalletto/domain/modules/color';
import pMap from 'p-map';
import { getCollection } from '../../common/database';
import { queryRecords } from '../../common/records';
import { listSubstituteTeacherIds, writeModule } from '../../modules/writeModule';
import { evaluateModule, type ModuleLookups } from './evaluateModule';
import { evaluateRows } from './evaluateRows';
import { PrerequisiteGraph } from './PrerequisiteGraph';
import { readModulesByCode } from './readModulesByCode';
import { TeacherIndex } from './TeacherIndex';
import type { Chunk, ChunkPlan, RowChange } from './types';

const LESSON_QUERY_CONCURRENCY = 20;

async function readLookups({ rows, pendingCodes, transaction }: Chunk): Promise<ModuleLookups> {
  const codes = rows.flatMap(({ cells }) => [
    cells.code,
    ...splitModuleCodes(cells.prerequisites ?? ''),
  ]);
  const [storedByCode, teachers, colorSample] = await Promise.all([
    readModulesByCode(codes, transaction),
    queryRecords(getCollection('profiles').where('role', '==', 'teacher'), transaction),
    queryRecords(getCollection('modules').limit(COLOR_SAMPLE_SIZE)),
  ]);

  const graph = new PrerequisiteGraph(transaction);
  const storedModules = [...storedByCode.values()];
  for (const code of pendingCodes) graph.addPendingModule(code);
  for (const module of storedModules) graph.setModule(module);
  await graph.loadModules(storedModules.flatMap(({ prerequisiteIds }) => prerequisiteIds));
  return { storedByCode, graph, teachers: new TeacherIndex(teachers), colorSample };
}

async function writeChange(
  transaction: Transaction,
  { stored, record }: RowChange<Module>,
): Promise<void> {
  const substituteTeacherIds = await listSubstituteTeacherIds(stored, record.teacherId);
  writeModule(transaction, { ...record, substituteTeacherIds }, stored);
}

export async function planModules(chunk: Chunk): Promise<ChunkPlan> {
  const lookups = await readLookups(chunk);
  const { results, changes } = await evaluateRows(
    chunk,
    (row) => evaluateModule(chunk, row, lookups),
    ({ stored, record }) => {
      lookups.graph.setModule(record);
      if (!stored) lookups.colorSample.push(record);
    },
  );
  return {
    results,
    async writeChanges(transaction) {
      await pMap(changes, (change) => writeChange(transaction, change), {
        concurrency: LESSON_QUERY_CONCURRENCY,
      });
    },
  };
}
