import { sortByRisk, type StudentReport } from '@cavalletto/domain/attendance/report';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ModuleRegister } from '../../hooks/attendance/useModuleRegister';
import { ScreenList } from '../ui/ScreenList';
import { SectionHeader } from '../ui/SectionHeader';
import { RegisterSummary } from './RegisterSummary';
import { StudentHistorySheet } from './StudentHistorySheet';
import { StudentReportRow } from './StudentReportRow';
import { useStudentSearch } from './useStudentSearch';

const GROUPS = ['atRisk', 'attending', 'passed'] as const;

function getGroup({ isAtRisk, enrolment }: StudentReport): (typeof GROUPS)[number] {
  if (isAtRisk) return 'atRisk';
  return enrolment.state === 'passed' ? 'passed' : 'attending';
}

/** A module's students with their percentages, those at risk first. */
export function RegisterTable({ register }: { register: ModuleRegister }): ReactNode {
  const { t } = useTranslation();
  const { matches, searchBar, emptyState } = useStudentSearch(sortByRisk(register.reports));
  const [studentId, setStudentId] = useState<string | null>(null);
  const selectedReport = register.reports.find(({ student }) => student.id === studentId);
  const sections = GROUPS.map((group) => {
    const items = matches.filter((report) => getGroup(report) === group);
    const caption = t('attendance.studentCount', { count: items.length });
    const header = (
      <SectionHeader title={t(`attendance.module.groups.${group}`)} caption={caption} />
    );
    return { key: group, header, items };
  });

  return (
    <>
      <ScreenList
        isGrouped
        header={
          register.reports.length > 0 && (
            <>
              <RegisterSummary register={register} />
              {searchBar}
            </>
          )
        }
        sections={sections}
        getItemKey={({ student }) => student.id}
        renderItem={(report) => (
          <StudentReportRow report={report} onPress={() => setStudentId(report.student.id)} />
        )}
        emptyState={emptyState}
      />
      {selectedReport && (
        <StudentHistorySheet report={selectedReport} onClose={() => setStudentId(null)} />
      )}
    </>
  );
}
