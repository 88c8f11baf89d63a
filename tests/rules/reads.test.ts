import {
  collection,
  doc,
  getDocFromServer,
  getDocsFromServer,
  query,
  where,
} from 'firebase/firestore';
import { beforeAll, expect, it } from 'vitest';
import { listAllowedClients, startRulesEnvironment } from './rulesEnvironment';

const EMPLOYEES = ['teacher', 'substitute', 'otherTeacher', 'staff'];
const ACTIVE_PROFILES = ['owner', 'classmate', 'otherStudent', ...EMPLOYEES];

beforeAll(startRulesEnvironment);

it.each([
  ['profiles/owner', ['owner', 'staff']],
  ['profiles/deactivatedStudent', ['staff']],
  ['publicProfiles/owner', EMPLOYEES],
  ['publicProfiles/teacher', ACTIVE_PROFILES],
  ['profileKeys/key', []],
  ['metadata/dataFormat', []],
  ['programmes/programme', ACTIVE_PROFILES],
  ['modules/painting', ACTIVE_PROFILES],
  ['rooms/room', ACTIVE_PROFILES],
  ['enrolments/owner_painting', ['owner', 'teacher', 'substitute', 'staff']],
  ['enrolments/deactivatedStudent_painting', ['teacher', 'substitute', 'staff']],
  ['lessons/lesson', ACTIVE_PROFILES],
  ['attendanceWindows/lesson', ['teacher', 'staff']],
  ['attendanceWindows/substituted', ['teacher', 'substitute', 'staff']],
  ['attendanceAttempts/lesson_owner', []],
  ['attendance/lesson_owner', ['owner', 'teacher', 'substitute', 'staff']],
  ['examSessions/session', ACTIVE_PROFILES],
  ['examSessions/session/seatAssignments/1', ['staff']],
  ['seatAvailability/session', ACTIVE_PROFILES],
  ['bookings/booking', ['owner', 'teacher', 'staff']],
  ['waitlistEntries/entry', ['owner', 'teacher', 'staff']],
  ['notices/all', ACTIVE_PROFILES],
  ['notices/year', ['owner', 'classmate', 'staff']],
  ['notices/module', ['owner', 'classmate', 'teacher', 'substitute', 'staff']],
  ['notices/authored', ['otherTeacher', 'staff']],
  ['notices/personal', ['owner', 'staff']],
  ['noticeReads/owner_all', ['owner', 'staff']],
  ['auditEntries/entry', ['staff']],
])('%s is readable only by %j', async (path, expected) => {
  expect(await listAllowedClients((firestore) => getDocFromServer(doc(firestore, path)))).toEqual(
    expected,
  );
});

it.each([
  ['enrolments', 'moduleId', 'painting', ['teacher', 'substitute', 'staff']],
  ['enrolments', 'studentId', 'owner', ['owner', 'staff']],
  ['attendance', 'moduleId', 'painting', ['teacher', 'substitute', 'staff']],
  ['attendance', 'studentId', 'owner', ['owner', 'staff']],
  ['attendanceWindows', 'code', '482917', ['staff']],
  ['bookings', 'moduleId', 'painting', ['teacher', 'staff']],
  ['bookings', 'studentId', 'owner', ['owner', 'staff']],
  ['profiles', 'role', 'student', ['staff']],
  ['publicProfiles', 'role', 'student', EMPLOYEES],
  [
    'notices',
    'audienceKey',
    'module:painting',
    ['owner', 'classmate', 'teacher', 'substitute', 'staff'],
  ],
  ['notices', 'authorId', 'teacher', ['teacher', 'staff']],
  ['noticeReads', 'profileId', 'owner', ['owner', 'staff']],
])('a query of %s where %s is %s is allowed only for %j', async (name, field, value, expected) => {
  const allowedClients = await listAllowedClients((firestore) =>
    getDocsFromServer(query(collection(firestore, name), where(field, '==', value))),
  );

  expect(allowedClients).toEqual(expected);
});
