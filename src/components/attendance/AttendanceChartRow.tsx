import type { ModuleReport } from '@cavalletto/domain/attendance/report';
import { formatPercentage } from '@cavalletto/domain/attendance/summary';
import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-chart-kit/v2';
import { FIXED_FRAME_MAX_FONT_SCALE, radius, spacing } from '../../constants/theme';
import { createStylesHook, useTheme } from '../../contexts/ThemeContext';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';
import { AttendanceBar } from './AttendanceBar';

/** chart-kit's fixed padding beside the plot. Negative margins align the plot with the labels. */
const PLOT_PADDING = { left: 10, right: 14 };

export interface ModuleSelection {
  /** Null selects every module. */
  selectedModuleId: string | null;
  onSelectModule: (moduleId: string | null) => void;
}

/** The button that covers a bar, with the percentage above it and the module code below. */
function BarLabels({
  report: { module, percentage, forecast, isAtRisk },
  selectedModuleId,
  onSelectModule,
}: ModuleSelection & { report: ModuleReport }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isSelected = module.id === selectedModuleId;
  const labelParts = compact([
    module.title,
    percentage === null ? t('attendance.noLessonsHeld') : formatPercentage(percentage),
    forecast && t('attendance.student.needed', { required: forecast.minAttendancePct }),
  ]);
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: FIXED_FRAME_MAX_FONT_SCALE };
  return (
    <Touchable
      aria-label={labelParts.join(', ')}
      aria-selected={isSelected}
      onPress={() => onSelectModule(module.id)}
      style={styles.column}
    >
      <AppText variant="badge" color={isAtRisk ? 'danger' : 'text'} {...textProps}>
        {formatPercentage(percentage)}
      </AppText>
      <View style={[styles.codeFrame, isSelected && styles.selectedCodeFrame]}>
        <AppText
          variant="badge"
          color={isSelected ? 'onPrimary' : 'textSecondary'}
          style={styles.code}
          {...textProps}
        >
          {module.code}
        </AppText>
      </View>
    </Touchable>
  );
}

interface AttendanceChartRowProps extends ModuleSelection {
  reports: ModuleReport[];
  columnWidth: number;
  height: number;
}

export function AttendanceChartRow({
  reports,
  columnWidth,
  height,
  ...selection
}: AttendanceChartRowProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const width = columnWidth * reports.length;
  // chart-kit skips `renderBar` for null, and a module without held lessons still needs its track.
  const data = reports.map((report) => ({
    report,
    moduleId: report.module.id,
    percentage: report.percentage ?? 0,
  }));
  return (
    <View style={{ width }}>
      <View aria-hidden style={styles.chart}>
        <BarChart
          data={data}
          xKey="moduleId"
          yKey="percentage"
          yDomain={[0, 100]}
          width={width + PLOT_PADDING.left + PLOT_PADDING.right}
          height={height}
          theme={{ background: colors.surface, plotBackground: colors.surface }}
          showHorizontalGridLines={false}
          showXAxisLabels={false}
          showYAxisLabels={false}
          // Hidden labels would still widen the left padding.
          formatYLabel={() => ''}
          renderBar={({ bar }) => bar.raw && <AttendanceBar bar={bar} report={bar.raw.report} />}
        />
      </View>
      <View style={[StyleSheet.absoluteFill, styles.columns]}>
        {reports.map((report) => (
          <BarLabels key={report.module.id} report={report} {...selection} />
        ))}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    chart: { marginTop: 6, marginBottom: -spacing.sm, marginLeft: -PLOT_PADDING.left },
    columns: { flexDirection: 'row' },
    column: { flex: 1, alignItems: 'center', justifyContent: 'space-between' },
    codeFrame: {
      maxWidth: '100%',
      paddingHorizontal: 5,
      paddingVertical: 1,
      borderRadius: radius.pill,
    },
    selectedCodeFrame: { backgroundColor: colors.primary },
    code: { fontSize: 11 },
  }),
);
