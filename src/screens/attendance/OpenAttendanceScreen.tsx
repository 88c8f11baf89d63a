import { type AccessInput, findAccessRefusal } from '@cavalletto/domain/attendance/access';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AttendeeList } from '../../components/attendance/AttendeeList';
import { LessonLoader } from '../../components/attendance/LessonLoader';
import { RotatingCode } from '../../components/attendance/RotatingCode';
import { WindowButton } from '../../components/attendance/WindowButton';
import { IconButton } from '../../components/ui/IconButton';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { useAttendees } from '../../hooks/attendance/useAttendees';
import { useWindowControls, type WindowControls } from '../../hooks/attendance/useWindowControls';
import { useFormatDate } from '../../hooks/common/useFormatDate';
import type { StackScreenProps } from '../../navigation/types';

function LoadedScreen({
  access,
  controls,
}: {
  access: AccessInput;
  controls: WindowControls;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatDate = useFormatDate();
  const { lesson, module, profile } = access;
  const attendees = useAttendees(lesson);
  const canOpenWindow = profile.role === 'teacher' && findAccessRefusal(access) === null;
  const isCodeShown = canOpenWindow && lesson.isAttendanceOpen;
  return (
    <Screen
      title={module.title}
      overline={
        isCodeShown
          ? t('attendance.teacher.status.open')
          : `${t('attendance.title')} · ${formatDate(lesson.startsAt, 'shortDateTime')}`
      }
      headerActions={
        profile.role === 'staff' && (
          <IconButton
            icon="calendar-outline"
            label={t('attendance.lesson.details')}
            onPress={() =>
              navigation.navigate('LessonDetail', { lessonId: lesson.id }, { pop: true })
            }
          />
        )
      }
      headerContent={isCodeShown && <RotatingCode lessonId={lesson.id} controls={controls} />}
      footer={canOpenWindow && <WindowButton isOpen={isCodeShown} controls={controls} />}
    >
      <QueryView query={attendees} skeleton="rows">
        {(data) => <AttendeeList access={access} attendees={data} />}
      </QueryView>
    </Screen>
  );
}

export function OpenAttendanceScreen({ route }: StackScreenProps<'OpenAttendance'>): ReactNode {
  const { lessonId, shouldOpenWindow = false } = route.params;
  const controls = useWindowControls(lessonId, shouldOpenWindow);
  return (
    <LessonLoader lessonId={lessonId}>
      {(access) => <LoadedScreen access={access} controls={controls} />}
    </LessonLoader>
  );
}
