import { MAX_SERIES_LESSON_COUNT } from '../common/limits';

const en = {
  endBeforeStart: 'The end must be after the start.',
  tooLong: 'A lesson can last at most 24 hours.',
  untilBeforeStart: 'The last day cannot be before the first lesson.',
  seriesTooLong: `A series can have at most ${MAX_SERIES_LESSON_COUNT} lessons.`,
  recurrenceOnEdit: 'Only a new lesson can be repeated.',
  moduleUnavailable: 'This module is archived. Choose another one.',
  roomUnavailable: 'This room is archived. Choose another one.',
  teacherUnavailable: 'This person is not an active teacher. Choose another one.',
  hasAttendance: 'A lesson with attendance cannot move to another module.',
  isCancelled: 'This lesson is cancelled. Restore it before changing it.',
};

const it: typeof en = {
  endBeforeStart: 'La fine deve essere dopo l’inizio.',
  tooLong: 'Una lezione può durare al massimo 24 ore.',
  untilBeforeStart: 'L’ultimo giorno non può precedere la prima lezione.',
  seriesTooLong: `Una serie può avere al massimo ${MAX_SERIES_LESSON_COUNT} lezioni.`,
  recurrenceOnEdit: 'Solo una nuova lezione può essere ripetuta.',
  moduleUnavailable: 'Questo corso è archiviato. Scegline un altro.',
  roomUnavailable: 'Quest’aula è archiviata. Scegline un’altra.',
  teacherUnavailable: 'Questa persona non è un docente attivo. Scegline un altro.',
  hasAttendance: 'Una lezione con presenze non può passare a un altro corso.',
  isCancelled: 'Questa lezione è annullata. Ripristinala prima di modificarla.',
};

export type LessonMessageKey = keyof typeof en;

export const lessonMessages = { en, it };
