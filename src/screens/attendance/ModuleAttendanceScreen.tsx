import { formatAttendanceCsv } from '@cavalletto/domain/attendance/attendanceCsv';
import { formatFileName } from '@cavalletto/domain/common/exportFormat';
import { formatAcademicYear } from '@cavalletto/domain/common/formatDate';
import { getAcademicYear } from '@cavalletto/domain/common/time';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AcademicYearStepper } from '../../components/attendance/AcademicYearStepper';
import { RegisterTable } from '../../components/attendance/RegisterTable';
import { IconButton } from '../../components/ui/IconButton';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { useLocale } from '../../contexts/LocaleContext';
import { useModuleRegister } from '../../hooks/attendance/useModuleRegister';
import { useNow } from '../../hooks/common/useNow';
import { useRecord } from '../../hooks/common/useRecords';
import { useSharing } from '../../hooks/common/useSharing';
import type { StackScreenProps } from '../../navigation/types';

export function ModuleAttendanceScreen({ route }: StackScreenProps<'ModuleAttendance'>): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const { shareCsv } = useSharing();
  const currentYear = getAcademicYear(useNow());
  const [academicYear, setAcademicYear] = useState(currentYear);
  const { moduleId } = route.params;
  const moduleTitle = useRecord('modules', moduleId).data?.title ?? t('common.fields.module');
  const register = useModuleRegister(moduleId, academicYear);
  const reports = register.data?.reports ?? [];

  function exportRegister(): Promise<void> {
    const title = `${t('attendance.title')} ${formatAcademicYear(academicYear)} ${moduleTitle}`;
    return shareCsv(formatFileName(title, 'csv'), formatAttendanceCsv(reports, locale));
  }

  return (
    <Screen
      title={moduleTitle}
      overline={t('attendance.title')}
      headerActions={
        <IconButton
          icon="share-outline"
          label={t('attendance.module.export')}
          isDisabled={reports.length === 0}
          onPress={exportRegister}
        />
      }
      headerContent={
        <AcademicYearStepper
          value={academicYear}
          maxValue={currentYear}
          onChange={setAcademicYear}
        />
      }
    >
      <QueryView key={academicYear} query={register} skeleton="detail">
        {(data) => <RegisterTable register={data} />}
      </QueryView>
    </Screen>
  );
}
