import { findMissingPrerequisites } from './enrolment';
import type { PlanEntry } from './plan';

/** `not_enrolled` is a module without an enrolment whose prerequisites are all passed. */
export type ModuleState = 'passed' | 'in_progress' | 'locked' | 'not_enrolled';

export function getModuleState({ enrolment, prerequisites }: PlanEntry): ModuleState {
  if (enrolment?.state === 'passed') return 'passed';
  if (findMissingPrerequisites(prerequisites).length > 0) return 'locked';
  return enrolment ? 'in_progress' : 'not_enrolled';
}
