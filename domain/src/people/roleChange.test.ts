import { expect, it } from 'vitest';
import { parseAcademyTime } from '../common/time';
import { describeRoleChangeBlockers } from './roleChange';

const NO_BLOCKERS = {
  taughtModuleTitles: [],
  futureLessonStartTimes: [],
  bookedModuleTitles: [],
  enrolledModuleTitles: [],
};

it('names five modules and counts the rest', () => {
  const blockers = { ...NO_BLOCKERS, enrolledModuleTitles: [...'ABCDEFG'] };

  expect(describeRoleChangeBlockers(blockers, 'en')).toBe(
    'The role cannot change yet. Enrolments to remove: A, B, C, D, E and 2 more.',
  );
});

it('counts the future lessons and dates the earliest', () => {
  const futureLessonStartTimes = [
    parseAcademyTime('2027-02-16', '14:00'),
    parseAcademyTime('2027-02-09', '09:30'),
  ];

  expect(describeRoleChangeBlockers({ ...NO_BLOCKERS, futureLessonStartTimes }, 'it')).toBe(
    'Il ruolo non si può ancora cambiare. Lezioni future da riassegnare o annullare: 2, da mar 9 feb, 09:30.',
  );
});
