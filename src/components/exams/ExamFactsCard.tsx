import { upperFirst } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatDate } from '../../hooks/common/useFormatDate';
import { useIsNarrowScreen } from '../../hooks/common/useIsNarrowScreen';
import type { Exam } from '../../hooks/exams/useExamDetails';
import { Card } from '../ui/Card';
import { FactGrid } from '../ui/FactGrid';

/** A longer room name can break mid-word in a third of the card. */
const MAX_COLUMN_TEXT_LENGTH = 10;

export function ExamFactsCard({
  exam: { session, module, room, teacherName },
}: {
  exam: Exam;
}): ReactNode {
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  const hasRoomRow = useIsNarrowScreen() || room.name.length > MAX_COLUMN_TEXT_LENGTH;
  const dateFact = {
    label: t('booking.facts.when'),
    value: upperFirst(formatDate(session.startsAt, 'shortDate')),
    caption: formatDate(session.startsAt, 'time'),
  };
  const roomFact = {
    label: t('booking.facts.where'),
    value: room.name,
    caption: t(`common.roomKinds.${room.kind}`),
  };
  const creditsFact = {
    label: t('booking.facts.credits'),
    value: String(module.credits),
    caption: teacherName,
  };
  return (
    <Card>
      {hasRoomRow ? (
        <FactGrid columnCount={2} facts={[dateFact, creditsFact, roomFact]} />
      ) : (
        <FactGrid columnCount={3} facts={[dateFact, roomFact, creditsFact]} />
      )}
    </Card>
  );
}
