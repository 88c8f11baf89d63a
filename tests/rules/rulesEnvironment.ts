import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, type Firestore, setDoc, setLogLevel } from 'firebase/firestore';

const student = {
  role: 'student',
  email: 'current@accademia.example',
  isActive: true,
  year: 2,
  moduleIds: ['painting'],
  locale: 'it',
  mutedCategories: [],
};
const teacher = { ...student, role: 'teacher', year: null };

const PROFILES = {
  owner: student,
  classmate: student,
  otherStudent: { ...student, year: 1, moduleIds: [] },
  teacher,
  substitute: teacher,
  otherTeacher: { ...teacher, moduleIds: [] },
  staff: { ...teacher, role: 'staff', moduleIds: [] },
  deactivatedStudent: { ...student, isActive: false },
  deactivatedStaff: { ...teacher, role: 'staff', isActive: false },
};

const ownedRecord = { studentId: 'owner', moduleId: 'painting', sessionId: 'session' };

export const DOCUMENTS = {
  'profiles/owner': student,
  'profiles/deactivatedStudent': PROFILES.deactivatedStudent,
  'publicProfiles/owner': { role: 'student' },
  'publicProfiles/teacher': { role: 'teacher' },
  'profileKeys/key': { profileId: 'owner' },
  'metadata/dataFormat': { version: 2 },
  'programmes/programme': { name: 'Pittura' },
  'modules/painting': { teacherId: 'teacher', substituteTeacherIds: ['substitute'] },
  'rooms/room': { name: 'Aula 4' },
  'enrolments/owner_painting': ownedRecord,
  'enrolments/deactivatedStudent_painting': { ...ownedRecord, studentId: 'deactivatedStudent' },
  'lessons/lesson': { moduleId: 'painting', teacherId: 'teacher' },
  'lessons/substituted': { moduleId: 'painting', teacherId: 'substitute' },
  'attendanceWindows/lesson': { code: '482917' },
  'attendanceWindows/substituted': { code: '482917' },
  'attendanceAttempts/lesson_owner': { isBlocked: true },
  'attendance/lesson_owner': ownedRecord,
  'examSessions/session': { moduleId: 'painting' },
  'examSessions/session/seatAssignments/1': { bookingId: 'booking' },
  'seatAvailability/session': { takenSeatNumbers: [1] },
  'bookings/booking': ownedRecord,
  'waitlistEntries/entry': ownedRecord,
  'notices/all': { audienceKey: 'all', authorId: 'staff' },
  'notices/year': { audienceKey: 'year:2', authorId: 'staff' },
  'notices/module': { audienceKey: 'module:painting', authorId: 'teacher' },
  'notices/authored': { audienceKey: 'module:sculpture', authorId: 'otherTeacher' },
  'notices/personal': { audienceKey: 'profile:owner', authorId: null },
  'noticeReads/owner_all': { profileId: 'owner', noticeId: 'all' },
  'auditEntries/entry': { authorId: 'staff' },
};

const clientsByName = new Map<string, Firestore>();

/** Stores `DOCUMENTS` and connects each kind of client. Returns the teardown, for `beforeAll`. */
export async function startRulesEnvironment() {
  setLogLevel('silent');
  const environment = await initializeTestEnvironment({
    projectId: `demo-rules-${randomUUID().slice(0, 8)}`,
    firestore: { rules: readFileSync('firestore.rules', 'utf8') },
  });
  await environment.withSecurityRulesDisabled(async (context) => {
    const firestore = context.firestore();
    for (const [id, profile] of Object.entries(PROFILES))
      await setDoc(doc(firestore, 'profiles', id), profile);
    for (const [path, fields] of Object.entries(DOCUMENTS))
      await setDoc(doc(firestore, path), fields);
  });
  for (const uid of [...Object.keys(PROFILES), 'withoutProfile']) {
    clientsByName.set(
      uid,
      environment.authenticatedContext(uid, { academyEmail: student.email }).firestore(),
    );
  }
  const outdatedClaims = { academyEmail: 'previous@accademia.example' };
  clientsByName.set(
    'previousOwner',
    environment.authenticatedContext('owner', outdatedClaims).firestore(),
  );
  clientsByName.set('signedOut', environment.unauthenticatedContext().firestore());
  return () => environment.cleanup();
}

/** Runs `operation` as each kind of client, and returns the names of those that the rules allow. */
export async function listAllowedClients(operation: (firestore: Firestore) => Promise<unknown>) {
  const allowedNames = [];
  for (const [name, firestore] of clientsByName) {
    try {
      await operation(firestore);
      allowedNames.push(name);
    } catch (error) {
      if (error.code !== 'permission-denied') throw error;
    }
  }
  return allowedNames;
}
