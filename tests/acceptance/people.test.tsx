import { parseAcademyTime } from '@cavalletto/domain/common/time';
import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { requireRecord } from '../../backend/src/common/records';
import { writeRecords } from '../../dev/demo/writeRecords';
import { ServerClock } from '../../src/services/firebase/ServerClock';
import { buildTestProfile } from '../support/builders';
import { callAs } from '../support/callAs';
import {
  createEnrolment,
  createModule,
  createProfile,
  createStaff,
  createTeacher,
} from '../support/fixtures';
import { interceptCallable } from '../support/interceptCallable';
import {
  openTab,
  pressButton,
  pressControl,
  selectOption,
  selectTime,
  typeText,
} from '../support/interactions';
import { addLesson } from '../support/lessonCalls';
import { phone } from '../support/TestPhone';

async function openPeople() {
  await phone.signIn(await createStaff());
  await openTab('People');
}

async function openEnrolment(enrolmentFields = {}) {
  await createEnrolment(await createProfile(), await createModule(), enrolmentFields);
  await openPeople();
  await pressButton(/Giulia Ferri/);
  await pressButton(/Pittura 2/);
}

it('finds a student whose search token is shared by more than a page of others', async () => {
  await writeRecords({
    profiles: range(45).map(() => buildTestProfile({ fullName: 'Giulia Ferrari' })),
  });
  await createProfile({ fullName: 'Giulia Ferri' });
  await openPeople();

  await typeText('Name, email or number', 'FERRI giulia');

  expect(await screen.findByText('Giulia Ferri')).toBeOnTheScreen();
  expect(screen.queryByText('Giulia Ferrari')).not.toBeOnTheScreen();
});

it('names the owner of a duplicate email and keeps what was typed', async () => {
  await createProfile({ fullName: 'Giulia Ferri', email: 'giulia@accademia.example' });
  await openPeople();
  await pressButton('Add a person');
  await typeText('Full name', 'Giulia Neri');
  await typeText('Email', 'Giulia@accademia.example');

  await pressButton('Add profile');

  expect(await screen.findByText('Giulia Ferri already has this email address.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Giulia Neri');
});

it('shows the tabs of a new role without a new sign-in', async () => {
  const teacher = await createTeacher();
  await phone.signIn(teacher);
  await screen.findByRole('tab', { name: 'Attendance' });

  await callAs(await createStaff(), 'saveProfile', {
    ...teacher,
    role: 'staff',
    expectedUpdatedAt: teacher.updatedAt,
  });

  await openTab('People');
  expect(await screen.findByText('Paola Rinaldi')).toBeOnTheScreen();
});

it('moves a student up once when the first reply is lost', async () => {
  const student = await createProfile({ year: 1 });
  await openPeople();
  await pressButton('Select students');
  await pressControl('checkbox', /Giulia Ferri/);
  await pressButton('Move up a year');
  const inputs = interceptCallable('promoteStudents', async (sendRequest) => {
    const response = await sendRequest();
    if (inputs.length === 1) throw new TypeError('Network request failed');
    return response;
  });

  await pressButton('Move up');
  await screen.findByText('Year 2', { includeHiddenElements: true });
  await pressButton('Try again');

  await screen.findByText('1 student moved up a year');
  expect(await requireRecord('profiles', student.id)).toMatchObject({ year: 2 });
});

it('enrols a cohort in July once the academic year is chosen', async () => {
  jest.spyOn(ServerClock.prototype, 'getTime').mockReturnValue(parseAcademyTime('2026-07-20'));
  const module = await createModule({ year: 1 });
  await writeRecords({
    programmes: [
      {
        id: 'pittura',
        name: 'Pittura',
        requiredCredits: 180,
        moduleIds: [module.id],
        isArchived: false,
        updatedAt: 0,
      },
    ],
    profiles: range(101).map(() => buildTestProfile({ year: 1, programmeId: 'pittura' })),
  });
  await createEnrolment(await createProfile({ year: 1, programmeId: 'pittura' }), module);
  await openPeople();
  await pressButton('Enrol and import');
  await pressButton(/Enrol a cohort/);
  await selectOption('Programme', 'Pittura');
  expect(await screen.findByRole('button', { name: 'Enrol 101 students' })).toBeDisabled();

  await selectOption('Academic year', '2026/27');
  await pressButton('Enrol 101 students');

  expect(await screen.findByText('101 enrolments added')).toBeOnTheScreen();
});

it('marks a module as passed with its grade and date', async () => {
  await openEnrolment();
  await pressButton(/Mark as passed/);
  await pressControl('radio', '28');
  await selectTime('Passed on', parseAcademyTime('2025-06-10'));

  await pressButton('Save pass');

  await screen.findByText('Marked as passed');
  expect(await screen.findByText('28/30')).toBeOnTheScreen();
  expect(screen.getByText('Passed on 10 Jun 2025, recorded by the office.')).toBeOnTheScreen();
});

it('lists the modules that a teacher leads or substitutes in, and no other', async () => {
  const { id: teacherId } = await createTeacher({ fullName: 'Davide Marino' });
  await createModule({ title: 'Scultura 1', teacherId });
  await addLesson(await createModule({ title: 'Scultura 2' }), { teacherId });
  await createModule({ title: 'Scultura 3', teacherId, isArchived: true });
  await createModule({ title: 'Scultura 4' });
  await openPeople();

  await pressButton(/Davide Marino/);

  const titles = await screen.findAllByText(/^Scultura/);
  expect(titles.map(({ props }) => props.children)).toEqual(['Scultura 1', 'Scultura 2']);
});
