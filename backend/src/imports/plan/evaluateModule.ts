import { randomUUID } from 'node:crypto';
import type { Locale } from '@cavalletto/domain/common/locale';
import { cellSchemas, splitModuleCodes } from '@cavalletto/domain/imports/cells';
import { rowMessages } from '@cavalletto/domain/imports/rowMessages';
import type { ImportRow, TextsByField } from '@cavalletto/domain/imports/types';
import { chooseColorIndex } from '@cavalletto/domain/modules/color';
import { moduleMessages } from '@cavalletto/domain/modules/messages';
import {
  moduleCodeSchema,
  type ModuleFields,
  moduleFieldsSchema,
} from '@cavalletto/domain/modules/schemas';
import type { Module } from '@cavalletto/domain/modules/types';
import { isSubset, xor } from 'es-toolkit';
import * as z from 'zod';
import { isAlreadySaved } from '../../common/editConflict';
import { parseInput } from '../../common/runCallable';
import { createRowRefusal, parseCells } from './rowChecks';
import type { PrerequisiteGraph } from './PrerequisiteGraph';
import type { TeacherIndex } from './TeacherIndex';
import type { Chunk, RowChange } from './types';

export interface ModuleLookups {
  storedByCode: Map<string, Module>;
  graph: PrerequisiteGraph;
  teachers: TeacherIndex;
  /** The modules among which a new one gets the least used colour. */
  colorSample: Module[];
}

const moduleCellsSchema = z.object({
  code: moduleCodeSchema,
  title: z.string().optional(),
  year: cellSchemas.year.optional(),
  hours: cellSchemas.integer.optional(),
  credits: cellSchemas.integer.optional(),
  teacher: z.string().optional(),
  prerequisites: z.string().transform(splitModuleCodes).default([]),
  assessment: cellSchemas.isGraded.optional(),
});

function resolvePrerequisiteIds(
  codes: string[],
  stored: Module | null,
  graph: PrerequisiteGraph,
): string[] {
  const storedIds = stored?.prerequisiteIds ?? [];
  const ids = codes.map((code) => {
    const id = graph.findId(code);
    if (id) return id;
    throw createRowRefusal('prerequisites', (messages) => messages.unknownPrerequisite(code));
  });
  const isSameSet = xor(ids, storedIds).length === 0;
  return ids.length === 0 || isSameSet ? storedIds : ids;
}

function buildNewModule(fields: ModuleFields, colorSample: Module[], now: number): Module {
  return {
    ...fields,
    id: randomUUID(),
    substituteTeacherIds: [],
    colorIndex: chooseColorIndex(fields.year, colorSample),
    isArchived: false,
    updatedAt: now,
  };
}

/** Nothing requires a new module yet, so only a stored one that gains a prerequisite can close a cycle. */
async function applyFields(
  stored: Module,
  fields: ModuleFields,
  graph: PrerequisiteGraph,
  now: number,
): Promise<Module> {
  if (isAlreadySaved(stored, fields)) return stored;
  const module = { ...stored, ...fields, updatedAt: now };
  if (isSubset(stored.prerequisiteIds, fields.prerequisiteIds)) return module;
  const cycle = await graph.findCycle(module);
  if (!cycle) return module;
  throw createRowRefusal('prerequisites', (_messages, locale) =>
    moduleMessages[locale].prerequisiteCycle(cycle),
  );
}

function formatModule(
  module: Module,
  { graph, teachers }: ModuleLookups,
  locale: Locale,
): TextsByField {
  return {
    code: module.code,
    title: module.title,
    year: String(module.year),
    hours: String(module.hours),
    credits: String(module.credits),
    teacher: teachers.findName(module.teacherId),
    prerequisites: graph.listCodes(module.prerequisiteIds).join(', '),
    assessment: rowMessages[locale][module.isGraded ? 'graded' : 'ungraded'],
  };
}

export async function evaluateModule(
  { caller: { locale }, defaults, now }: Chunk,
  row: ImportRow,
  lookups: ModuleLookups,
): Promise<RowChange<Module>> {
  const { storedByCode, graph, teachers, colorSample } = lookups;
  const { teacher, prerequisites, assessment, ...values } = parseCells(
    moduleCellsSchema,
    row,
    locale,
  );
  const stored = storedByCode.get(values.code) ?? null;
  const input = {
    ...stored,
    ...values,
    teacherId: teacher ? teachers.requireId(teacher) : (stored?.teacherId ?? defaults.teacherId),
    prerequisiteIds: resolvePrerequisiteIds(prerequisites, stored, graph),
    isGraded: assessment ?? stored?.isGraded ?? true,
  };
  const fields = parseInput(moduleFieldsSchema, input, locale);
  if (fields.teacherId !== stored?.teacherId) teachers.assertActive(fields.teacherId);

  const record = stored
    ? await applyFields(stored, fields, graph, now)
    : buildNewModule(fields, colorSample, now);
  return {
    stored,
    record,
    title: record.title,
    uniqueKeys: [record.code],
    formatFields: (module) => formatModule(module, lookups, locale),
  };
}
