import { compact, uniq } from 'es-toolkit';
import type { Module, Programme } from '../modules/types';
import type { ModuleProgress } from './enrolment';
import type { Enrolment } from './types';

export interface PlanEntry extends ModuleProgress {
  prerequisites: ModuleProgress[];
}

/** A student's programme plus their enrolments. */
export interface StudyPlan {
  programme: Programme | null;
  entries: PlanEntry[];
}

export function listPlanModuleIds(programme: Programme | null, enrolments: Enrolment[]): string[] {
  return uniq([...(programme?.moduleIds ?? []), ...enrolments.map(({ moduleId }) => moduleId)]);
}

/** `modulesById` holds the plan's modules and their prerequisites. */
export function buildStudyPlan(
  programme: Programme | null,
  enrolments: Enrolment[],
  modulesById: Map<string, Module>,
): StudyPlan {
  function listProgress(moduleIds: string[]): ModuleProgress[] {
    return compact(moduleIds.map((moduleId) => modulesById.get(moduleId))).map((module) => ({
      module,
      enrolment: enrolments.find(({ moduleId }) => moduleId === module.id) ?? null,
    }));
  }

  const entries = listProgress(listPlanModuleIds(programme, enrolments))
    .filter(({ module, enrolment }) => enrolment !== null || !module.isArchived)
    .map((progress) => ({
      ...progress,
      prerequisites: listProgress(progress.module.prerequisiteIds),
    }));
  return { programme, entries };
}

/** Returns the entries whose exam is due: in progress, or not enrolled and of `studentYear` or earlier. */
export function listEntriesAwaitingExam(plan: StudyPlan, studentYear: number | null): PlanEntry[] {
  return plan.entries.filter(({ module, enrolment }) =>
    enrolment ? enrolment.state === 'in_progress' : module.year <= (studentYear ?? 0),
  );
}
