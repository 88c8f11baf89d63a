import { type AgendaEntry, summarizeEntries } from '@cavalletto/domain/calendar/agenda';
import { countDaysBetween } from '@cavalletto/domain/calendar/series';
import { compact, round, upperFirst } from 'es-toolkit';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatDate } from '../../hooks/common/useFormatDate';
import { AppText } from '../ui/AppText';
import { Row } from '../ui/Row';

function formatDayTitle(dayText: string, dayOffset: number, t: TFunction): string {
  if (dayOffset === 0) return `${t('calendar.today')}, ${dayText}`;
  if (dayOffset === 1) return `${t('calendar.tomorrow')}, ${dayText}`;
  return upperFirst(dayText);
}

/** Returns, for example, "2 lessons · 6 hours". */
function formatSummary(entries: AgendaEntry[], isPartial: boolean, t: TFunction): string {
  const { lessonCount, hourCount, examCount } = summarizeEntries(entries);
  if (isPartial) return t('calendar.summary.partial', { count: lessonCount });
  return compact([
    lessonCount > 0 && t('calendar.summary.lessons', { count: lessonCount }),
    lessonCount > 0 && t('calendar.summary.hours', { count: round(hourCount, 1) }),
    examCount > 0 && t('calendar.summary.exams', { count: examCount }),
  ]).join(' · ');
}

interface DayHeadingProps {
  dayStartsAt: number;
  now: number;
  entries: AgendaEntry[];
  /** True when the day can have more lessons than `entries`. */
  isPartial: boolean;
}

export function DayHeading({ dayStartsAt, now, entries, isPartial }: DayHeadingProps): ReactNode {
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  return (
    <Row isJustified isWrapping>
      <AppText role="heading" variant="heading">
        {formatDayTitle(
          formatDate(dayStartsAt, 'weekdayDay'),
          countDaysBetween(now, dayStartsAt),
          t,
        )}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {formatSummary(entries, isPartial, t)}
      </AppText>
    </Row>
  );
}
