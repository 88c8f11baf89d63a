import {
  type ModuleReport,
  sortByRisk,
  sortLatestFirst,
} from '@cavalletto/domain/attendance/report';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDescribeForecast } from '../../hooks/attendance/useDescribeForecast';
import { Banner, type BannerProps } from '../ui/Banner';
import { Chip, ChipBar } from '../ui/ChipBar';
import { ScreenList } from '../ui/ScreenList';
import { SectionHeader } from '../ui/SectionHeader';
import { AttendanceChart } from './AttendanceChart';
import { HeldLessonRow } from './HeldLessonRow';

const FORECAST_STYLES = {
  none: { tone: 'neutral' },
  canMiss: { tone: 'success' },
  final: { tone: 'success' },
  mustAttend: { tone: 'warning', icon: 'trending-up' },
  unreachable: { tone: 'warning' },
} satisfies Record<string, BannerProps>;

function ForecastBanner({ report }: { report: ModuleReport }): ReactNode {
  const { t } = useTranslation();
  const describeForecast = useDescribeForecast();
  const { presentCount, heldCount, forecast } = report;
  const ratio =
    heldCount > 0
      ? t('attendance.lessonRatio', { presentCount, count: heldCount })
      : t('attendance.noLessonsHeld');
  return (
    <Banner
      {...FORECAST_STYLES[forecast?.kind ?? 'none']}
      title={`${ratio}.`}
      message={describeForecast(report)}
    />
  );
}

/** The chart, the module filter and the history. It starts on the module most at risk. */
export function StudentAttendanceList({ reports }: { reports: ModuleReport[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reportsByRisk = sortByRisk(reports);
  const [moduleId, setModuleId] = useState(reportsByRisk[0]?.module.id ?? null);
  const selectedReport = reports.find(({ module }) => module.id === moduleId);
  const heldLessons = (selectedReport ? [selectedReport] : reports).flatMap((report) =>
    report.heldLessons.map((heldLesson) => ({ ...heldLesson, module: report.module })),
  );
  const historyTitle = selectedReport?.module.title ?? t('attendance.student.allLessons');

  return (
    <ScreenList
      isGrouped
      header={
        <>
          <AttendanceChart
            reports={reports}
            selectedModuleId={moduleId}
            onSelectModule={setModuleId}
          />
          <ChipBar>
            <Chip
              label={t('attendance.student.all')}
              isSelected={!selectedReport}
              onPress={() => setModuleId(null)}
            />
            {reportsByRisk.map(({ module }) => (
              <Chip
                key={module.id}
                label={module.title}
                isSelected={module.id === moduleId}
                onPress={() => setModuleId(module.id)}
              />
            ))}
          </ChipBar>
          {selectedReport && <ForecastBanner report={selectedReport} />}
        </>
      }
      sections={[
        {
          key: 'history',
          header: <SectionHeader title={historyTitle} />,
          items: sortLatestFirst(heldLessons),
        },
      ]}
      getItemKey={({ lesson }) => lesson.id}
      renderItem={(heldLesson) => (
        <HeldLessonRow
          heldLesson={heldLesson}
          moduleTitle={selectedReport ? undefined : heldLesson.module.title}
          onPress={() => navigation.navigate('LessonDetail', { lessonId: heldLesson.lesson.id })}
        />
      )}
    />
  );
}
