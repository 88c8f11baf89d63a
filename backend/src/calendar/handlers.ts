import { cancelLesson } from './cancelLesson';
import { restoreLesson } from './restoreLesson';
import { saveLesson } from './saveLesson';

export const calendarHandlers = { cancelLesson, restoreLesson, saveLesson };
