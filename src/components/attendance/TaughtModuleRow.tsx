import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TaughtModule } from '../../hooks/attendance/useTeacherAttendance';
import { ListRow } from '../ui/ListRow';
import { ModuleTile } from '../ui/ModuleTile';

export function TaughtModuleRow({ module, heldCount, lessonCount }: TaughtModule): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const progress =
    lessonCount > 0
      ? t('attendance.teacher.lessonsHeld', { heldCount, count: lessonCount })
      : t('attendance.teacher.noLessons');
  return (
    <ListRow
      leading={<ModuleTile module={module} />}
      title={module.title}
      subtitle={`${t('common.year', { year: module.year })} · ${progress}`}
      onPress={() => navigation.navigate('ModuleAttendance', { moduleId: module.id })}
    />
  );
}
