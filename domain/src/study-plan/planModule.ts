import type { Module } from '../modules/types';
import type { PlanEntry, StudyPlan } from './plan';

/** Any module in relation to one student's plan, which need not contain it. */
export interface PlanModule extends PlanEntry {
  isInPlan: boolean;
  prerequisites: PlanEntry[];
  /** The entries of the plan that have this module as a prerequisite. */
  dependents: PlanEntry[];
}

export function buildPlanModule(
  plan: StudyPlan,
  module: Module,
  prerequisites: Module[],
): PlanModule {
  const entriesById = new Map(plan.entries.map((entry) => [entry.module.id, entry]));
  return {
    module,
    enrolment: entriesById.get(module.id)?.enrolment ?? null,
    isInPlan: entriesById.has(module.id),
    prerequisites: prerequisites.map(
      (prerequisite) =>
        entriesById.get(prerequisite.id) ?? {
          module: prerequisite,
          enrolment: null,
          prerequisites: [],
        },
    ),
    dependents: plan.entries.filter((entry) => entry.module.prerequisiteIds.includes(module.id)),
  };
}
