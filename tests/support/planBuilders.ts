import { randomUUID } from 'node:crypto';
import type { Module, Programme } from '@cavalletto/domain/modules/types';
import { buildStudyPlan } from '@cavalletto/domain/study-plan/plan';
import type { Enrolment } from '@cavalletto/domain/study-plan/types';
import { buildTestEnrolment, buildTestModule } from './builders';

type TestPlanModule = Partial<Module> & { enrolment?: Partial<Enrolment> };

export function buildTestProgramme(fields: Partial<Programme> = {}): Programme {
  return {
    id: randomUUID(),
    name: 'Pittura',
    requiredCredits: 180,
    moduleIds: [],
    isArchived: false,
    updatedAt: 0,
    ...fields,
  };
}

/** Returns the fields of a passed enrolment. */
export function buildPassFields(grade: number | null, earnedCredits: number): Partial<Enrolment> {
  return { state: 'passed', grade, earnedCredits, passedAt: Date.UTC(2025, 5, 12, 10) };
}

/** Builds the plan of a student who is enrolled in each of `catalogue` that has an `enrolment`. */
export function buildTestPlan(catalogue: TestPlanModule[], programmeFields?: Partial<Programme>) {
  const modulesById = new Map<string, Module>();
  const enrolments: Enrolment[] = [];
  for (const { enrolment, ...moduleFields } of catalogue) {
    const module = buildTestModule(moduleFields);
    modulesById.set(module.id, module);
    if (enrolment) enrolments.push(buildTestEnrolment({ ...enrolment, moduleId: module.id }));
  }
  const programme = programmeFields ? buildTestProgramme(programmeFields) : null;
  return buildStudyPlan(programme, enrolments, modulesById);
}
