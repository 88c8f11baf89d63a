import * as Calendar from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import { phoneCalendar } from './calendar';

jest.mock('expo-calendar/legacy', () => ({
  CalendarDialogResultActions: { saved: 'saved' },
  createEventInCalendarAsync: jest.fn(async () => ({ action: 'saved' })),
  requestCalendarPermissionsAsync: jest.fn(async () => ({ granted: false })),
}));

const library = jest.mocked(Calendar);
const ENTRY = { title: 'Exam: Pittura 2', location: 'Aula Magna', startsAt: 1000, endsAt: 2000 };

function setSystemVersion(version: string) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

beforeEach(() => setSystemVersion('17.0'));

it("opens the system's event editor in the academy's time zone, without a permission", async () => {
  await phoneCalendar.addEntry(ENTRY);

  expect(library.createEventInCalendarAsync).toHaveBeenLastCalledWith({
    title: 'Exam: Pittura 2',
    location: 'Aula Magna',
    startDate: new Date(1000),
    endDate: new Date(2000),
    timeZone: 'Europe/Rome',
  });
});

it.each([
  ['saved', 'saved'],
  ['canceled', 'closed'],
  ['done', 'closed'],
])('reports the editor action %s as %s', async (action, expected) => {
  library.createEventInCalendarAsync.mockResolvedValueOnce({ action });

  expect(await phoneCalendar.addEntry(ENTRY)).toBe(expected);
});

it('needs the calendar permission only on iOS 16', async () => {
  setSystemVersion('16.4');

  expect(await phoneCalendar.addEntry(ENTRY)).toBe(Platform.OS === 'ios' ? 'denied' : 'saved');
});
