import {
  describeLesson,
  type LessonFacts,
  type LessonReferences,
} from '@cavalletto/domain/calendar/describeLesson';
import type { Lesson } from '@cavalletto/domain/calendar/types';
import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../contexts/LocaleContext';
import { useProfile } from '../../contexts/ProfileContext';
import { LessonAttendanceAction } from '../attendance/LessonAttendanceAction';
import { IconText } from '../ui/IconText';
import { AgendaCard } from './AgendaCard';
import { FactText, formatSpokenFact } from './FactText';
import { listLessonBadges } from './listLessonBadges';

const TYPE_ICONS = { lesson: 'book', workshop: 'brush' } as const;
const SPOKEN_FACT_NAMES = ['module', 'type', 'date', 'start', 'end', 'room', 'teacher'] as const;

/** The list shows the date and the times, so they appear here only after a change. */
function FactLines({
  facts: { date, start, end, room, teacher },
}: {
  facts: LessonFacts;
}): ReactNode {
  return (
    <>
      {date.previousText !== null && (
        <IconText icon="calendar-outline">
          <FactText fact={date} />
        </IconText>
      )}
      {(start.previousText !== null || end.previousText !== null) && (
        <IconText icon="time-outline">
          <FactText fact={start} /> – <FactText fact={end} />
        </IconText>
      )}
      <IconText icon="location-outline">
        <FactText fact={room} />
      </IconText>
      <IconText icon="person-outline">
        <FactText fact={teacher} />
      </IconText>
    </>
  );
}

interface LessonCardProps {
  lesson: Lesson;
  references: LessonReferences;
  now: number;
}

export function LessonCard({ lesson, references, now }: LessonCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const locale = useLocale();
  const { role } = useProfile();
  const isCancelled = lesson.status === 'cancelled';
  const cancellationReason = isCancelled ? lesson.changeNote : null;
  const facts = describeLesson(
    lesson,
    isCancelled ? {} : lesson.previousValues,
    references,
    locale,
  );
  const badges = listLessonBadges(lesson, now, t);
  const spokenParts = [
    ...SPOKEN_FACT_NAMES.map((name) => formatSpokenFact(facts[name], t)),
    ...badges.map(({ label }) => label),
    cancellationReason,
  ];

  return (
    <AgendaCard
      startText={facts.start.text}
      endText={facts.end.text}
      icon={TYPE_ICONS[lesson.type]}
      colorIndex={references.modules.get(lesson.moduleId)?.colorIndex}
      title={<FactText fact={facts.module} />}
      subtitle={<FactText fact={facts.type} />}
      badges={badges}
      isCancelled={isCancelled}
      accessibilityLabel={compact(spokenParts).join(', ')}
      onPress={() => navigation.navigate('LessonDetail', { lessonId: lesson.id })}
      action={role !== 'staff' && <LessonAttendanceAction lesson={lesson} isCompact />}
    >
      {cancellationReason ? (
        <IconText icon="chatbubble-outline">{cancellationReason}</IconText>
      ) : (
        <FactLines facts={facts} />
      )}
    </AgendaCard>
  );
}
