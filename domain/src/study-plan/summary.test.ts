import { describe, expect, it } from 'vitest';
import { buildPassFields, buildTestPlan } from '../../../tests/support/planBuilders';
import { formatAverageGrade, formatGrade } from './grade';
import { groupPlanByYear, summarizePlan } from './summary';

function buildPassedModule(grade: number | null, credits: number) {
  return { credits, enrolment: buildPassFields(grade, credits) };
}

describe('summarizePlan', () => {
  it('earns the credits of passed modules only', () => {
    const plan = buildTestPlan([
      buildPassedModule(28, 12),
      buildPassedModule(null, 4),
      { credits: 8, enrolment: {} },
    ]);

    expect(summarizePlan(plan).earnedCredits).toBe(16);
  });

  it('keeps earnedCredits when the credits of the module change', () => {
    const plan = buildTestPlan([{ credits: 6, enrolment: buildPassFields(28, 12) }]);

    expect(summarizePlan(plan)).toMatchObject({ earnedCredits: 12, requiredCredits: 12 });
  });

  it('requires the credits of the programme', () => {
    const plan = buildTestPlan([{ credits: 8, enrolment: {} }], { requiredCredits: 120 });

    expect(summarizePlan(plan).requiredCredits).toBe(120);
  });

  it('requires the credits of the enrolled modules without a programme', () => {
    const plan = buildTestPlan([buildPassedModule(28, 12), { credits: 8, enrolment: {} }]);

    expect(summarizePlan(plan).requiredCredits).toBe(20);
  });

  it.each([
    ['weights the average by credits', [buildPassedModule(30, 12), buildPassedModule(22, 4)], 28],
    ['averages 30 e lode as 30', [buildPassedModule(31, 6), buildPassedModule(28, 6)], 29],
    [
      'omits an ungraded pass from the average',
      [buildPassedModule(26, 6), buildPassedModule(null, 4)],
      26,
    ],
    ['has no average without a grade', [buildPassedModule(null, 4)], null],
    ['has no average when the graded passes have 0 credits', [buildPassedModule(27, 0)], null],
  ])('%s', (_title, modules, expectedAverage) => {
    expect(summarizePlan(buildTestPlan(modules)).averageGrade).toBe(expectedAverage);
  });

  it('counts the modules in each state', () => {
    const plan = buildTestPlan(
      [
        buildPassedModule(28, 12),
        { id: 'PIT2', enrolment: {} },
        { id: 'EST', enrolment: {} },
        { id: 'PIT3', prerequisiteIds: ['PIT2'] },
        { id: 'LEG' },
      ],
      { moduleIds: ['PIT3', 'LEG'] },
    );

    expect(summarizePlan(plan).stateCounts).toEqual({
      passed: 1,
      in_progress: 2,
      locked: 1,
      not_enrolled: 1,
    });
  });
});

describe('groupPlanByYear', () => {
  it('totals each year, first year first', () => {
    const plan = buildTestPlan([
      { year: 2, credits: 6, enrolment: {} },
      { year: 2, ...buildPassedModule(30, 8) },
      { year: 1, ...buildPassedModule(28, 12) },
    ]);

    expect(groupPlanByYear(plan)).toMatchObject([
      { year: 1, earnedCredits: 12, totalCredits: 12, isComplete: true },
      { year: 2, earnedCredits: 8, totalCredits: 14, isComplete: false },
    ]);
  });
});

describe('grade formats', () => {
  it.each([
    [28, '28/30'],
    [31, '30 e lode'],
    [null, 'Idoneità'],
  ])('formats the grade %s as %s', (grade, expectedText) => {
    expect(formatGrade(grade, 'it')).toBe(expectedText);
  });

  it.each([
    [28, 'en', '28.0'],
    [27.86, 'it', '27,9'],
  ])('formats the average %d in %s as %s', (averageGrade, locale, expectedText) => {
    expect(formatAverageGrade(averageGrade, locale)).toBe(expectedText);
  });
});
