import { describe, expect, it } from 'vitest';
import { buildTestModule } from '../../../tests/support/builders';
import { buildPassFields, buildTestPlan } from '../../../tests/support/planBuilders';
import { getModuleState } from './moduleState';
import { listEntriesAwaitingExam } from './plan';
import { buildPlanModule } from './planModule';

const PASS = buildPassFields(28, 12);

function listIds(entries) {
  return entries.map(({ module }) => module.id);
}

describe('buildStudyPlan', () => {
  it('lists the programme and then the other enrolments, each module once', () => {
    const plan = buildTestPlan(
      [
        { id: 'elective', enrolment: {} },
        { id: 'PIT1', enrolment: {} },
        { id: 'PIT2' },
        { id: 'other' },
      ],
      { moduleIds: ['PIT1', 'PIT2'] },
    );

    expect(listIds(plan.entries)).toEqual(['PIT1', 'PIT2', 'elective']);
  });

  it('keeps an archived module only for a student enrolled in it', () => {
    const plan = buildTestPlan(
      [
        { id: 'PIT1', isArchived: true, enrolment: PASS },
        { id: 'PIT2', isArchived: true },
      ],
      { moduleIds: ['PIT1', 'PIT2'] },
    );

    expect(listIds(plan.entries)).toEqual(['PIT1']);
  });

  it('includes a prerequisite that is outside the plan in its entry', () => {
    const plan = buildTestPlan([
      { id: 'PIT1' },
      { id: 'PIT2', prerequisiteIds: ['PIT1'], enrolment: {} },
    ]);

    expect(plan.entries).toMatchObject([
      { module: { id: 'PIT2' }, prerequisites: [{ module: { id: 'PIT1' }, enrolment: null }] },
    ]);
  });
});

describe('getModuleState', () => {
  const ENROLMENTS = { passed: PASS, 'in progress': {}, 'not enrolled': undefined };

  it.each([
    ['passed', 'in progress', 'passed'],
    ['in progress', 'passed', 'in_progress'],
    ['in progress', 'in progress', 'locked'],
    ['in progress', 'not enrolled', 'locked'],
    ['not enrolled', 'in progress', 'locked'],
    ['not enrolled', 'passed', 'not_enrolled'],
  ])(
    'for a module %s with a prerequisite %s returns %s',
    (moduleCase, prerequisiteCase, expectedState) => {
      const plan = buildTestPlan(
        [
          { id: 'PIT2', prerequisiteIds: ['DIS', 'PIT1'], enrolment: ENROLMENTS[moduleCase] },
          { id: 'DIS', enrolment: PASS },
          { id: 'PIT1', enrolment: ENROLMENTS[prerequisiteCase] },
        ],
        { moduleIds: ['PIT2'] },
      );

      expect(getModuleState(plan.entries[0])).toBe(expectedState);
    },
  );
});

describe('listEntriesAwaitingExam', () => {
  it('omits passes, and later years without an enrolment', () => {
    const plan = buildTestPlan(
      [
        { id: 'passed', year: 1, enrolment: PASS },
        { id: 'due', year: 2 },
        { id: 'later', year: 3 },
        { id: 'enrolledEarly', year: 3, enrolment: {} },
      ],
      { moduleIds: ['passed', 'due', 'later'] },
    );

    expect(listIds(listEntriesAwaitingExam(plan, 2))).toEqual(['due', 'enrolledEarly']);
  });
});

describe('buildPlanModule', () => {
  it('lists the dependents of a module that is outside the plan', () => {
    const module = buildTestModule({ id: 'PIT1' });
    const plan = buildTestPlan([
      module,
      { id: 'PIT2', prerequisiteIds: ['PIT1'], enrolment: {} },
      { id: 'EST', enrolment: {} },
    ]);

    expect(buildPlanModule(plan, module, [])).toMatchObject({
      isInPlan: false,
      dependents: [{ module: { id: 'PIT2' } }],
    });
  });

  it('gives each prerequisite its own state', () => {
    const second = buildTestModule({ id: 'PIT2', prerequisiteIds: ['PIT1'] });
    const third = buildTestModule({ id: 'PIT3', prerequisiteIds: ['PIT2'] });
    const plan = buildTestPlan([{ id: 'PIT1' }, second, third], { moduleIds: ['PIT2', 'PIT3'] });

    const { prerequisites } = buildPlanModule(plan, third, [second]);

    expect(prerequisites.map(getModuleState)).toEqual(['locked']);
  });
});
