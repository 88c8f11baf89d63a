import { toDateKey } from '@cavalletto/domain/common/time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LessonForm } from '../../components/calendar/LessonForm';
import { RecordLoader } from '../../components/ui/form/RecordLoader';
import { useNow } from '../../hooks/common/useNow';
import type { StackScreenProps } from '../../navigation/types';

export function LessonFormScreen({ route }: StackScreenProps<'LessonForm'>): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const { lessonId, moduleId, dateKey = toDateKey(now) } = route.params ?? {};
  return (
    <RecordLoader collection="lessons" id={lessonId} title={t('calendar.form.editLesson')}>
      {(lesson) => (
        <RecordLoader collection="modules" id={moduleId} title={t('calendar.form.newLesson')}>
          {(module) => <LessonForm lesson={lesson} module={module} dateKey={dateKey} />}
        </RecordLoader>
      )}
    </RecordLoader>
  );
}
