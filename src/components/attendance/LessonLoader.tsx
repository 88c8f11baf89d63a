import type { AccessInput } from '@cavalletto/domain/attendance/access';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLessonAccess } from '../../hooks/attendance/useLessonAccess';
import { useRecord } from '../../hooks/common/useRecords';
import { QueryView } from '../ui/QueryView';
import { Screen } from '../ui/Screen';

interface LessonLoaderProps {
  lessonId: string;
  /** Renders the whole screen, header included. */
  children: (access: AccessInput) => ReactNode;
}

/** Shows a loading, error or not-found screen until the lesson and its module are available. */
export function LessonLoader({ lessonId, children }: LessonLoaderProps): ReactNode {
  const { t } = useTranslation();
  const lesson = useRecord('lessons', lessonId, 'never');
  const access = useLessonAccess(lesson.data ?? undefined);
  if (access.data) return children(access.data);
  return (
    <Screen title={t('attendance.title')} overline={t('attendance.lesson.overline')}>
      <QueryView<unknown> query={lesson.data ? access : lesson} skeleton="rows">
        {() => null}
      </QueryView>
    </Screen>
  );
}
