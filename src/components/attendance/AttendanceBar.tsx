import type { ModuleReport } from '@cavalletto/domain/attendance/report';
import type { ReactNode } from 'react';
import type { BarChartRenderBarProps } from 'react-native-chart-kit/v2';
import { G, Line, Rect } from 'react-native-svg';
import { useModuleColor, useTheme } from '../../contexts/ThemeContext';

/** The y coordinate of 100%. chart-kit's top padding is fixed, and `renderBar` is not told it. */
const PLOT_TOP = 18;
const MAX_BAR_WIDTH = 34;
const THRESHOLD_OVERHANG = 3;

interface AttendanceBarProps {
  bar: BarChartRenderBarProps['bar'];
  report: ModuleReport;
}

/** One bar in its module's colour, on a track up to 100%, with a line at the threshold. */
export function AttendanceBar({ bar, report }: AttendanceBarProps): ReactNode {
  const { colors } = useTheme();
  const color = useModuleColor(report.module.colorIndex);
  const width = Math.min(bar.width, MAX_BAR_WIDTH);
  const x = bar.x + (bar.width - width) / 2;
  const shape = { x, width, rx: width * 0.3 };
  const trackHeight = bar.baselineY - PLOT_TOP;
  const thresholdPct = report.forecast?.minAttendancePct ?? 0;
  const thresholdY = bar.baselineY - (trackHeight * thresholdPct) / 100;
  return (
    <G>
      <Rect {...shape} y={PLOT_TOP} height={trackHeight} fill={colors.surfaceMuted} />
      <Rect {...shape} y={bar.y} height={bar.height} fill={color} />
      {thresholdPct > 0 && (
        <Line
          x1={x - THRESHOLD_OVERHANG}
          x2={x + width + THRESHOLD_OVERHANG}
          y1={thresholdY}
          y2={thresholdY}
          stroke={colors.text}
          strokeWidth={2}
          strokeLinecap="round"
        />
      )}
    </G>
  );
}
