import { findMissingPrerequisites } from './enrolment';
import type { PlanEntry } from './plan';

/** `not_enrolled` is a module without an enrolment whose prerequisites are all passed. */
export const MODULE_STATES = ['passed', 'in_progress', 'locked', 'not_enrolled'] as const;

export type ModuleState = (typeof MODULE_STATES)[number];

export function getModuleState({ enrolment, prerequisites }: PlanEntry): ModuleState {
  if (enrolment?.state === 'passed') return 'passed';
  if (findMissingPrerequisites(prerequisites).length > 0) return 'locked';
  return enrolment ? 'in_progress' : 'not_enrolled';
}
