import { compact } from 'es-toolkit';
import { formatDate } from '../common/formatDate';
import type { Locale } from '../common/locale';

const MAX_LISTED_TITLE_COUNT = 5;

/** What a profile must give up before its role can change. */
export interface RoleChangeBlockers {
  taughtModuleTitles: string[];
  futureLessonStartTimes: number[];
  bookedModuleTitles: string[];
  enrolledModuleTitles: string[];
}

const en = {
  introduction: 'The role cannot change yet.',
  taughtModules: (titles: string) => `Modules to reassign: ${titles}.`,
  futureLessons: (count: number, date: string) =>
    `Future lessons to reassign or cancel: ${count}, from ${date}.`,
  bookings: (titles: string) => `Bookings to cancel: ${titles}.`,
  enrolments: (titles: string) => `Enrolments to remove: ${titles}.`,
  remainder: (count: number) => ` and ${count} more`,
};

const it: typeof en = {
  introduction: 'Il ruolo non si può ancora cambiare.',
  taughtModules: (titles) => `Corsi da riassegnare: ${titles}.`,
  futureLessons: (count, date) =>
    `Lezioni future da riassegnare o annullare: ${count}, da ${date}.`,
  bookings: (titles) => `Prenotazioni da annullare: ${titles}.`,
  enrolments: (titles) => `Iscrizioni da rimuovere: ${titles}.`,
  remainder: (count) => ` e ${count} in più`,
};

export function isRoleChangeBlocked(blockers: RoleChangeBlockers): boolean {
  return Object.values(blockers).flat().length > 0;
}

export function describeRoleChangeBlockers(blockers: RoleChangeBlockers, locale: Locale): string {
  const messages = { en, it }[locale];

  function describeTitles(
    titles: string[],
    createSentence: (list: string) => string,
  ): string | null {
    if (titles.length === 0) return null;
    const list = titles.slice(0, MAX_LISTED_TITLE_COUNT).join(', ');
    const omittedCount = titles.length - MAX_LISTED_TITLE_COUNT;
    return createSentence(omittedCount > 0 ? list + messages.remainder(omittedCount) : list);
  }

  function describeLessons(startTimes: number[]): string | null {
    if (startTimes.length === 0) return null;
    const firstDate = formatDate(Math.min(...startTimes), 'shortDateTime', locale);
    return messages.futureLessons(startTimes.length, firstDate);
  }

  return compact([
    messages.introduction,
    describeTitles(blockers.taughtModuleTitles, messages.taughtModules),
    describeLessons(blockers.futureLessonStartTimes),
    describeTitles(blockers.bookedModuleTitles, messages.bookings),
    describeTitles(blockers.enrolledModuleTitles, messages.enrolments),
  ]).join(' ');
}
