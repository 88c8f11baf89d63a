import type { StudentReport } from '@cavalletto/domain/attendance/report';
import { formatPercentage } from '@cavalletto/domain/attendance/summary';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { Sheet } from '../ui/Sheet';
import { HeldLessonRow } from './HeldLessonRow';

interface StudentHistorySheetProps {
  report: StudentReport;
  onClose: () => void;
}

function Divider(): ReactNode {
  return <View style={{ height: 1, backgroundColor: useTheme().colors.border }} />;
}

/** One student's lessons in a module. A lesson opens its attendee list, for a correction. */
export function StudentHistorySheet({ report, onClose }: StudentHistorySheetProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { student, percentage, presentCount, heldCount, heldLessons } = report;
  const ratio = t('attendance.lessonRatio', { presentCount, count: heldCount });

  function openLesson(lessonId: string): void {
    onClose();
    navigation.navigate('OpenAttendance', { lessonId });
  }

  return (
    <Sheet
      isFullHeight
      title={student.fullName}
      overline={`${formatPercentage(percentage)} · ${ratio}`}
      onClose={onClose}
    >
      <FlatList
        data={heldLessons}
        keyExtractor={({ lesson }) => lesson.id}
        ItemSeparatorComponent={Divider}
        renderItem={({ item }) => (
          <HeldLessonRow heldLesson={item} onPress={() => openLesson(item.lesson.id)} />
        )}
      />
    </Sheet>
  );
}
