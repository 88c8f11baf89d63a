import { ACADEMY_TIME_ZONE } from '@cavalletto/domain/common/time';
import type { CalendarEntry } from '@cavalletto/domain/exams/calendarEntry';
// The same functions of the package's root export throw.
import {
  CalendarDialogResultActions,
  createEventInCalendarAsync,
  requestCalendarPermissionsAsync,
} from 'expo-calendar/legacy';
import { Platform } from 'react-native';

/** From this version the system's event editor needs no calendar permission. */
const FIRST_PERMISSIONLESS_IOS_VERSION = 17;

export interface DeviceCalendar {
  /** Opens the system's event editor. Android does not report a save, and always returns `closed`. */
  addEntry: (entry: CalendarEntry) => Promise<'saved' | 'closed' | 'denied'>;
}

function isPermissionRequired(): boolean {
  return Platform.OS === 'ios' && parseInt(Platform.Version, 10) < FIRST_PERMISSIONLESS_IOS_VERSION;
}

export const phoneCalendar: DeviceCalendar = {
  async addEntry({ title, location, startsAt, endsAt }) {
    if (isPermissionRequired() && !(await requestCalendarPermissionsAsync()).granted) {
      return 'denied';
    }
    const { action } = await createEventInCalendarAsync({
      title,
      location,
      startDate: new Date(startsAt),
      endDate: new Date(endsAt),
      timeZone: ACADEMY_TIME_ZONE,
    });
    return action === CalendarDialogResultActions.saved ? 'saved' : 'closed';
  },
};
