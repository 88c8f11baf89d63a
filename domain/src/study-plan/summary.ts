import { sortBy, sumBy, uniq } from 'es-toolkit';
import type { ModuleProgress } from './enrolment';
import { MAX_GRADE } from './grade';
import { getModuleState, type ModuleState } from './moduleState';
import type { PlanEntry, StudyPlan } from './plan';

export interface PlanSummary {
  earnedCredits: number;
  requiredCredits: number;
  /** Mean grade weighted by credits, or null before the first graded pass. */
  averageGrade: number | null;
  stateCounts: Record<ModuleState, number>;
}

export interface PlanYear {
  year: number;
  entries: PlanEntry[];
  earnedCredits: number;
  totalCredits: number;
  isComplete: boolean;
}

/** A pass keeps the credits that the module had at the time, whatever it has now. */
export function getCredits({ module, enrolment }: ModuleProgress): number {
  return enrolment?.earnedCredits ?? module.credits;
}

export function isPassed({ enrolment }: ModuleProgress): boolean {
  return enrolment?.state === 'passed';
}

function calculateAverageGrade(passes: PlanEntry[]): number | null {
  const gradedPasses = passes.flatMap((entry) => {
    const grade = entry.enrolment?.grade;
    return grade ? [{ grade: Math.min(grade, MAX_GRADE), credits: getCredits(entry) }] : [];
  });
  const gradedCredits = sumBy(gradedPasses, ({ credits }) => credits);
  if (gradedCredits === 0) return null;
  return sumBy(gradedPasses, ({ grade, credits }) => grade * credits) / gradedCredits;
}

export function summarizePlan({ programme, entries }: StudyPlan): PlanSummary {
  const passes = entries.filter(isPassed);
  const enrolledEntries = entries.filter(({ enrolment }) => enrolment !== null);
  const stateCounts = { passed: 0, in_progress: 0, locked: 0, not_enrolled: 0 };
  for (const entry of entries) stateCounts[getModuleState(entry)] += 1;
  return {
    earnedCredits: sumBy(passes, getCredits),
    requiredCredits: programme?.requiredCredits ?? sumBy(enrolledEntries, getCredits),
    averageGrade: calculateAverageGrade(passes),
    stateCounts,
  };
}

/** Groups the plan by course year, first year first. Each year keeps the order of the plan. */
export function groupPlanByYear(plan: StudyPlan): PlanYear[] {
  const years = uniq(plan.entries.map(({ module }) => module.year)).map((year) => {
    const entries = plan.entries.filter(({ module }) => module.year === year);
    return {
      year,
      entries,
      earnedCredits: sumBy(entries.filter(isPassed), getCredits),
      totalCredits: sumBy(entries, getCredits),
      isComplete: entries.every(isPassed),
    };
  });
  return sortBy(years, ['year']);
}
