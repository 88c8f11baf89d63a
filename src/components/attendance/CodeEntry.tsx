import { upperFirst } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { spacing } from '../../constants/theme';
import type { Registration } from '../../hooks/attendance/useRegistration';
import type { ModuleLesson } from '../../hooks/attendance/useTeacherAttendance';
import { useFormatDate } from '../../hooks/common/useFormatDate';
import { useRecord } from '../../hooks/common/useRecords';
import { AppText } from '../ui/AppText';
import { DateTile } from '../ui/DateTile';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { CodeBoxes } from './CodeBoxes';

function LessonSummary({ lesson, module }: ModuleLesson): ReactNode {
  const formatDate = useFormatDate();
  const room = useRecord('rooms', lesson.roomId).data;
  return (
    <RowGroup>
      <ListRow
        accessible
        leading={<DateTile time={lesson.startsAt} colorIndex={module.colorIndex} />}
        title={`${upperFirst(formatDate(lesson.startsAt, 'weekdayTime'))}–${formatDate(lesson.endsAt, 'time')}`}
        subtitle={room?.name}
      />
    </RowGroup>
  );
}

/** Six digit boxes under one invisible input, which supplies the number pad and paste. */
export function CodeEntry({
  lesson,
  module,
  registration,
}: ModuleLesson & { registration: Registration }): ReactNode {
  const { t } = useTranslation();
  const { code, isCodeInvalid, changeCode, submitCode } = registration;
  return (
    <View style={styles.entry}>
      <AppText role="heading" variant="title" align="center">
        {t('attendance.register.prompt')}
      </AppText>
      <View>
        <CodeBoxes code={code} tone={isCodeInvalid ? 'danger' : undefined} />
        <TextInput
          autoFocus
          aria-label={t('attendance.register.codeLabel')}
          inputMode="numeric"
          autoComplete="off"
          value={code}
          onChangeText={changeCode}
          onSubmitEditing={submitCode}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      <AppText color="textSecondary" align="center">
        {t(isCodeInvalid ? 'attendance.register.invalidHint' : 'attendance.register.hint')}
      </AppText>
      <LessonSummary lesson={lesson} module={module} />
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { gap: spacing.lg, paddingTop: spacing.md },
  // iOS delivers no touches, and so no paste menu, to a view with an opacity of 0.01 or less.
  input: { opacity: 0.02, fontSize: 1, outlineWidth: 0, outlineStyle: 'solid' },
});
