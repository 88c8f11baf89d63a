import type { Lesson } from '@cavalletto/domain/calendar/types';
import { addDays, toAcademyMoment, toDateKey } from '@cavalletto/domain/common/time';
import type { Module } from '@cavalletto/domain/modules/types';
import { range } from 'es-toolkit';
import { getRelativeTime } from './getRelativeTime';

export const TERM_DAY_OFFSETS = { first: -84, last: 63 };

const WORKSHOP_ROOM_IDS = ['pittura', 'incisione', 'fotografia'];

type Slot = [moduleId: string, isoWeekday: number, start: string, end: string, roomId: string];

const WEEKLY_SLOTS: Slot[] = [
  ['PIT1', 1, '14:00', '18:00', 'pittura'],
  ['ANA1', 1, '09:00', '12:00', 'gipsoteca'],
  ['TEC1', 2, '09:00', '13:00', 'pittura'],
  ['STA1', 3, '09:00', '11:00', 'aula-magna'],
  ['CRO', 3, '14:00', '17:00', 'aula-7'],
  ['FOT', 4, '09:00', '13:00', 'fotografia'],
  ['INF', 4, '14:00', '16:00', 'aula-7'],
  ['DIS', 5, '14:00', '17:00', 'gipsoteca'],
  ['PIT2', 1, '09:00', '13:00', 'pittura'],
  ['EST', 1, '16:30', '18:00', 'aula-12'],
  ['INC', 2, '09:00', '13:00', 'incisione'],
  ['ANA2', 2, '14:00', '16:00', 'aula-4'],
  ['TEC2', 3, '09:00', '13:00', 'pittura'],
  ['STA2', 3, '14:30', '16:30', 'aula-magna'],
  ['PIT2', 4, '09:00', '13:00', 'pittura'],
  ['ANA2', 4, '14:00', '16:00', 'aula-4'],
  ['MET', 5, '09:00', '12:00', 'aula-12'],
  ['FEN', 1, '10:00', '12:00', 'aula-12'],
  ['PIT3', 2, '14:00', '18:00', 'pittura'],
  ['EXT', 3, '09:00', '13:00', 'fotografia'],
  ['ULT', 4, '11:00', '13:00', 'aula-12'],
  ['ILL', 4, '14:00', '17:00', 'incisione'],
  ['DEC', 5, '09:00', '12:00', 'pittura'],
  ['LEG', 5, '14:00', '16:00', 'aula-7'],
];

/** On any weekday, today has these three lessons, so that it shows each status. */
const TODAY_OVERRIDES: Record<string, Partial<Lesson>> = {
  PIT2: {},
  ANA2: {
    status: 'changed',
    roomId: 'gipsoteca',
    previousValues: { roomId: 'aula-4' },
    changeNote: 'Disegno dai calchi in gesso',
  },
  EST: { status: 'cancelled', changeNote: 'Il docente è fuori sede' },
};

export function getLessonId(moduleId: string, time: number): string {
  return `${moduleId}-${toDateKey(time)}`;
}

function createLesson(
  module: Module,
  [, isoWeekday, start, end, roomId]: Slot,
  dayOffset: number,
  now: number,
): Lesson {
  return {
    id: getLessonId(module.id, addDays(now, dayOffset)),
    moduleId: module.id,
    teacherId: module.teacherId,
    roomId,
    type: WORKSHOP_ROOM_IDS.includes(roomId) ? 'workshop' : 'lesson',
    startsAt: getRelativeTime(now, dayOffset, start),
    endsAt: getRelativeTime(now, dayOffset, end),
    status: 'scheduled',
    changeNote: null,
    previousValues: {},
    seriesId: `${module.id}-weekday-${isoWeekday}`,
    isAttendanceOpen: false,
    // The latest lesson of PIT3 is left pending for its teacher.
    isAttendanceRecorded: dayOffset < (module.id === 'PIT3' ? -7 : 0),
    updatedAt: now,
  };
}

export function createLessons(module: Module, now: number): Lesson[] {
  const slots = WEEKLY_SLOTS.filter(([moduleId]) => moduleId === module.id);
  return range(TERM_DAY_OFFSETS.first, TERM_DAY_OFFSETS.last + 1).flatMap((dayOffset) => {
    if (dayOffset === 0) {
      const overrides = TODAY_OVERRIDES[module.id];
      return overrides && slots[0]
        ? { ...createLesson(module, slots[0], 0, now), ...overrides }
        : [];
    }
    const isoWeekday = toAcademyMoment(addDays(now, dayOffset)).isoWeekday();
    return slots
      .filter((slot) => slot[1] === isoWeekday)
      .map((slot) => createLesson(module, slot, dayOffset, now));
  });
}
