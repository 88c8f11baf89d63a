import type { ExamEntry } from '@cavalletto/domain/calendar/agenda';
import type { LessonReferences } from '@cavalletto/domain/calendar/describeLesson';
import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatDate } from '../../hooks/common/useFormatDate';
import type { BadgeProps } from '../ui/Badge';
import { IconText } from '../ui/IconText';
import { AgendaCard } from './AgendaCard';

function listExamBadges({ session, bookingId }: ExamEntry, t: TFunction): BadgeProps[] {
  if (session.status === 'cancelled')
    return [{ label: t('calendar.exam.cancelled'), tone: 'danger' }];
  return bookingId
    ? [{ label: t('calendar.exam.booked'), tone: 'primary', icon: 'checkmark' }]
    : [];
}

interface CalendarExamCardProps {
  entry: ExamEntry;
  references: LessonReferences;
}

/** Opens the student's booking, or the roster for a teacher and for staff. */
export function CalendarExamCard({ entry, references }: CalendarExamCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatDate = useFormatDate();
  const { session, bookingId } = entry;
  const module = references.modules.get(session.moduleId);
  const roomName = references.rooms.get(session.roomId)?.name;
  const badges = listExamBadges(entry, t);
  const spokenParts = [
    t('calendar.exam.label'),
    module?.title,
    formatDate(session.startsAt, 'shortDateTime'),
    roomName,
    ...badges.map(({ label }) => label),
  ];

  function openExam(): void {
    if (bookingId) navigation.navigate('Booking', { bookingId });
    else navigation.navigate('Roster', { sessionId: session.id });
  }

  return (
    <AgendaCard
      startText={formatDate(session.startsAt, 'time')}
      icon="ribbon"
      colorIndex={module?.colorIndex}
      title={module?.title}
      subtitle={t('calendar.exam.label')}
      badges={badges}
      isCancelled={session.status === 'cancelled'}
      accessibilityLabel={spokenParts.join(', ')}
      onPress={openExam}
    >
      <IconText icon="location-outline">{roomName}</IconText>
    </AgendaCard>
  );
}
