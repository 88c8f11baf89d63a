import * as z from 'zod';
import type { CallableContract } from '../common/contract';
import { MAX_IMPORT_ROW_COUNT } from '../common/limits';
import { moduleCodeSchema } from '../modules/schemas';
import { IMPORT_KINDS } from './columns';
import {
  CHUNK_ROW_COUNTS,
  importDefaultsSchema,
  importFileSchema,
  importRowSchema,
  rowResultSchema,
} from './types';

const chunkSchema = z
  .object({
    kind: z.enum(IMPORT_KINDS),
    rows: z.array(importRowSchema).min(1),
    defaults: importDefaultsSchema,
  })
  .refine(({ kind, rows }) => rows.length <= CHUNK_ROW_COUNTS[kind], { path: ['rows'] });

/** One result for each row of the request, at the same index. */
const chunkOutputSchema = z.object({ results: z.array(rowResultSchema) });

export const importCallables = {
  parseImportFile: {
    roles: ['staff'],
    input: z.object({ kind: z.enum(IMPORT_KINDS), fileName: z.string(), base64: z.string() }),
    output: z.object({ file: importFileSchema }),
  },
  previewImportRows: {
    roles: ['staff'],
    input: chunkSchema.safeExtend({
      /** Prerequisites of `rows` that an earlier chunk will create. */
      pendingCodes: z.array(moduleCodeSchema).max(MAX_IMPORT_ROW_COUNT),
    }),
    output: chunkOutputSchema,
  },
  commitImportRows: { roles: ['staff'], input: chunkSchema, output: chunkOutputSchema },
} satisfies Record<string, CallableContract>;
