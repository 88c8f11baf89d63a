import { MAX_QUERY_DISJUNCTION_COUNT } from '@cavalletto/domain/common/limits';
import { moduleCodeSchema } from '@cavalletto/domain/modules/schemas';
import type { Module } from '@cavalletto/domain/modules/types';
import { chunk } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';
import { getCollection } from '../../common/database';
import { queryRecords } from '../../common/records';
import { listValidValues } from './rowChecks';

/** Reads the modules whose code is one of `cellTexts`, keyed by code. */
export async function readModulesByCode(
  cellTexts: (string | undefined)[],
  transaction?: Transaction,
): Promise<Map<string, Module>> {
  const codes = listValidValues(moduleCodeSchema, cellTexts);
  const queries = chunk(codes, MAX_QUERY_DISJUNCTION_COUNT).map((codeChunk) =>
    queryRecords(getCollection('modules').where('code', 'in', codeChunk), transaction),
  );
  return new Map((await Promise.all(queries)).flat().map((module) => [module.code, module]));
}
