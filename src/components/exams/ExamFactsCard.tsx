import { upperFirst } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatDate } from '../../hooks/common/useFormatDate';
import type { Exam } from '../../hooks/exams/useExamDetails';
import { Card } from '../ui/Card';
import { FactGrid } from '../ui/FactGrid';

export function ExamFactsCard({
  exam: { session, module, room, teacherName },
}: {
  exam: Exam;
}): ReactNode {
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  return (
    <Card>
      <FactGrid
        columnCount={3}
        facts={[
          {
            label: t('booking.facts.when'),
            value: upperFirst(formatDate(session.startsAt, 'shortDate')),
            caption: formatDate(session.startsAt, 'time'),
          },
          {
            label: t('booking.facts.where'),
            value: room.name,
            caption: t(`common.roomKinds.${room.kind}`),
          },
          {
            label: t('booking.facts.credits'),
            value: String(module.credits),
            caption: teacherName,
          },
        ]}
      />
    </Card>
  );
}
