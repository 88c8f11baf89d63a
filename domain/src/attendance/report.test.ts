import { describe, expect, it } from 'vitest';
import {
  buildTestAttendance,
  buildTestEnrolment,
  buildTestExamSession,
  buildTestLesson,
} from '../../../tests/support/builders';
import { formatAttendanceCsv } from './attendanceCsv';
import { buildStudentReports, sortByRisk } from './report';

const NOW = Date.parse('2027-01-20T10:00+01:00');
const lessons = [
  buildTestLesson({ startsAt: Date.parse('2027-01-12T09:00+01:00') }),
  buildTestLesson({ startsAt: Date.parse('2027-01-05T09:00+01:00') }),
];
const session = buildTestExamSession({ minAttendancePct: 80 });

/** The student attended the latest `presentCount` of the two lessons. */
function buildReport(fullName, presentCount, { nextSession = session, ...enrolmentFields } = {}) {
  const student = { id: 'student', fullName, role: 'student', studentNumber: '124158' };
  const records = lessons.slice(0, presentCount).map((lesson) => buildTestAttendance(lesson));
  const enrolment = buildTestEnrolment(enrolmentFields);
  return buildStudentReports([{ student, enrolment }], { lessons, records }, nextSession, NOW)[0];
}

function listCsvLines(reports) {
  return formatAttendanceCsv(reports, 'it').split('\r\n');
}

it('puts a student below the threshold at risk', () => {
  expect(buildReport('Giulia', 1)).toMatchObject({ percentage: 50, isAtRisk: true });
});

it.each([{ nextSession: null }, { state: 'passed' }])('claims no threshold with %j', (fields) => {
  expect(buildReport('Giulia', 0, fields)).toMatchObject({ forecast: null, isAtRisk: false });
});

it('sorts students at risk first and passed students last', () => {
  const reports = [
    buildReport('Passed', 0, { state: 'passed' }),
    buildReport('At 100', 2),
    buildReport('At 50', 1),
    buildReport('At 0', 0),
  ];

  expect(sortByRisk(reports).map(({ student }) => student.fullName)).toEqual([
    'At 0',
    'At 50',
    'At 100',
    'Passed',
  ]);
});

describe('formatAttendanceCsv', () => {
  it('has one column for each held lesson, earliest first', () => {
    expect(listCsvLines([buildReport("Niccolò D'Amico", 1)])).toEqual([
      '\uFEFFMatricola;Studente;Presenze;Lezioni svolte;Frequenza %;05/01/2027 09:00;12/01/2027 09:00',
      "124158;Niccolò D'Amico;1;2;50;A;P",
    ]);
  });

  it('leaves a lesson before a late enrolment empty', () => {
    const lateReport = buildReport('Marco', 1, { attendanceStartsAt: Date.parse('2027-01-10') });

    expect(listCsvLines([buildReport('Giulia', 2), lateReport])[2]).toBe('124158;Marco;1;1;100;;P');
  });

  it('keeps a name that looks like a formula as text', () => {
    expect(listCsvLines([buildReport('=1+1', 2)])[1]).toBe(`124158;'=1+1;2;2;100;P;P`);
  });
});
