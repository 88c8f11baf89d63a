import type { Lesson } from '@cavalletto/domain/calendar/types';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLessonAttendanceAction } from '../../hooks/attendance/useLessonAttendanceAction';
import { useIsOnline } from '../../hooks/common/useIsOnline';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';

interface LessonAttendanceActionProps {
  lesson: Lesson;
  /** For use inside a card. */
  isCompact?: boolean;
}

/** The signed-in student's or teacher's next step for the attendance of `lesson`, if any. */
export function LessonAttendanceAction({
  lesson,
  isCompact,
}: LessonAttendanceActionProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const action = useLessonAttendanceAction(lesson);
  const lessonId = lesson.id;

  if (action === null) return null;
  if (action === 'present')
    return <Banner tone="success" title={t('attendance.actions.present')} />;
  if (action === 'register') {
    return (
      <Button
        icon="keypad"
        label={t(isOnline ? 'attendance.actions.register' : 'attendance.actions.registerOffline')}
        isCompact={isCompact}
        isDisabled={!isOnline}
        onPress={() => navigation.navigate('RegisterAttendance', { lessonId })}
      />
    );
  }
  return (
    <Button
      icon={action === 'take' ? 'list' : 'keypad'}
      variant={action === 'open' && lesson.isAttendanceRecorded ? 'tinted' : 'primary'}
      label={t(isOnline ? `attendance.actions.${action}` : 'attendance.actions.openOffline')}
      isCompact={isCompact}
      isDisabled={!isOnline}
      onPress={() =>
        navigation.navigate('OpenAttendance', { lessonId, shouldOpenWindow: action === 'open' })
      }
    />
  );
}
