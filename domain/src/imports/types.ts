import * as z from 'zod';
import { idSchema } from '../common/schemas';
import { academicYearSchema, MAX_BATCH_PROFILE_COUNT } from '../people/callables';
import { IMPORT_FIELDS, IMPORT_KINDS, type ImportKind } from './columns';

/** Rows in one preview or commit request. */
export const CHUNK_ROW_COUNTS: Record<ImportKind, number> = {
  people: MAX_BATCH_PROFILE_COUNT,
  modules: 250,
  enrolments: 500,
};

export const ROW_STATUSES = ['new', 'updated', 'unchanged', 'refused'] as const;

const fieldSchema = z.enum(IMPORT_FIELDS);
const textsByFieldSchema = z.partialRecord(fieldSchema, z.string());

export const importRowSchema = z.object({
  /** The row's number in a spreadsheet, which starts at 1 and counts title and empty rows. */
  rowNumber: z.number().int().min(1),
  /** A blank cell is an empty string. A column that the file lacks has no key. */
  cells: textsByFieldSchema,
  /** Indexes into `ImportFile.rows` of the earlier rows that this row refers to. */
  dependencyIndexes: z.array(z.number().int()).optional(),
  /** The module that had an enrolment's code when the file was parsed. */
  moduleId: idSchema.optional(),
});

export const rowResultSchema = z.object({
  rowNumber: z.number(),
  status: z.enum(ROW_STATUSES),
  /** Names the row's record. */
  title: z.string(),
  /** The values of a new row, the changes of an updated row, or the cause of a refusal. */
  detail: z.string(),
  /** The column that caused a refusal. */
  field: fieldSchema.nullable(),
  /** The text of the cell that caused a refusal. */
  cellText: z.string().nullable(),
});

export const importFileSchema = z.object({
  kind: z.enum(IMPORT_KINDS),
  fileName: z.string(),
  /** The file's own header of each column that is read. */
  headers: textsByFieldSchema,
  ignoredHeaders: z.array(z.string()),
  /** In the order in which they must be imported. */
  rows: z.array(importRowSchema),
  /** Results that the file alone decides, such as for a repeated row. Those rows are not in `rows`. */
  excludedResults: z.array(rowResultSchema),
});

/** Values for the blank cells of new records. They never change a stored record. */
export const importDefaultsSchema = z.object({
  role: z.enum(['student', 'teacher']).optional(),
  teacherId: idSchema.optional(),
  academicYear: academicYearSchema.optional(),
});

export type RowStatus = (typeof ROW_STATUSES)[number];
export type TextsByField = z.output<typeof textsByFieldSchema>;
export type ImportRow = z.output<typeof importRowSchema>;
export type RowResult = z.output<typeof rowResultSchema>;
export type ImportFile = z.output<typeof importFileSchema>;
export type ImportDefaults = z.output<typeof importDefaultsSchema>;
