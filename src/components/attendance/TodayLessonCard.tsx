import { isAttendancePending } from '@cavalletto/domain/attendance/access';
import type { Lesson } from '@cavalletto/domain/calendar/types';
import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import type { ModuleLesson } from '../../hooks/attendance/useTeacherAttendance';
import { useFormatDate } from '../../hooks/common/useFormatDate';
import { useNow } from '../../hooks/common/useNow';
import { useRecord } from '../../hooks/common/useRecords';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ModuleTile } from '../ui/ModuleTile';
import { Row } from '../ui/Row';
import { Touchable } from '../ui/Touchable';
import { LessonAttendanceAction } from './LessonAttendanceAction';

const STATUS_STYLES = {
  open: { tone: 'primary', icon: 'radio-outline' },
  taken: { tone: 'success', icon: 'checkmark' },
  pending: { tone: 'warning', icon: 'time-outline' },
  toTake: { tone: 'neutral', icon: 'ellipse-outline' },
} as const;

function getStatus(lesson: Lesson, now: number): keyof typeof STATUS_STYLES {
  if (lesson.isAttendanceOpen) return 'open';
  if (lesson.isAttendanceRecorded) return 'taken';
  return isAttendancePending(lesson, now) ? 'pending' : 'toTake';
}

export function TodayLessonCard({ lesson, module }: ModuleLesson): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatDate = useFormatDate();
  const status = getStatus(lesson, useNow([lesson.endsAt]));
  const room = useRecord('rooms', lesson.roomId).data;
  const timeRange = `${formatDate(lesson.startsAt, 'time')}–${formatDate(lesson.endsAt, 'time')}`;
  return (
    <Card>
      <Touchable onPress={() => navigation.navigate('OpenAttendance', { lessonId: lesson.id })}>
        <Row>
          <View style={styles.tile}>
            <ModuleTile module={module} />
          </View>
          <View style={styles.titles}>
            <AppText variant="heading">{module.title}</AppText>
            <AppText variant="caption" color="textSecondary">
              {compact([timeRange, room?.name]).join(' · ')}
            </AppText>
            <Row style={styles.status}>
              <Badge {...STATUS_STYLES[status]} label={t(`attendance.teacher.status.${status}`)} />
            </Row>
          </View>
          <Icon name="chevron-forward" size={18} />
        </Row>
      </Touchable>
      <LessonAttendanceAction lesson={lesson} isCompact />
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { alignSelf: 'flex-start' },
  titles: { flex: 1 },
  status: { paddingTop: spacing.sm },
});
