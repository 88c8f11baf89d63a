import type { ModuleReport } from '@cavalletto/domain/attendance/report';
import { chunk, clamp } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FIXED_FRAME_MAX_FONT_SCALE, sizes, spacing } from '../../constants/theme';
import { createStylesHook } from '../../contexts/ThemeContext';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { AttendanceChartRow, type ModuleSelection } from './AttendanceChartRow';

/** The screen's and the card's padding, on both sides. */
const HORIZONTAL_PADDING = 4 * spacing.lg;
const CODE_CHARACTER_WIDTH = 10;
const MAX_CODE_WIDTH = 80;
const ROW_HEIGHTS = { single: 180, wrapped: 124 };

/** Splits the bars into equal rows, as few as keep each label readable and each bar tappable. */
function useChartLayout(reports: ModuleReport[]): { rows: ModuleReport[][]; columnWidth: number } {
  const { width, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const chartWidth = width - insets.left - insets.right - HORIZONTAL_PADDING;
  const codeLength = Math.max(...reports.map(({ module }) => module.code.length));
  const labelWidth = clamp(codeLength * CODE_CHARACTER_WIDTH, sizes.touchTarget, MAX_CODE_WIDTH);
  const minColumnWidth = labelWidth * clamp(fontScale, 1, FIXED_FRAME_MAX_FONT_SCALE);
  const rowCount = Math.ceil(reports.length / Math.max(1, Math.floor(chartWidth / minColumnWidth)));
  const columnCount = Math.ceil(reports.length / rowCount);
  return { rows: chunk(reports, columnCount), columnWidth: chartWidth / columnCount };
}

/** The percentage of each module as a bar. `reports` is not empty. */
export function AttendanceChart({
  reports,
  ...selection
}: ModuleSelection & { reports: ModuleReport[] }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { rows, columnWidth } = useChartLayout(reports);
  return (
    <Card>
      <Row isJustified isWrapping>
        <AppText role="heading" variant="heading">
          {t('attendance.student.byModule')}
        </AppText>
        {reports.some(({ forecast }) => forecast?.minAttendancePct) && (
          <Row gap="sm">
            <View style={styles.legendLine} />
            <AppText variant="caption" color="textSecondary">
              {t('attendance.student.legend')}
            </AppText>
          </Row>
        )}
      </Row>
      {rows.map((rowReports, index) => (
        <AttendanceChartRow
          key={index}
          reports={rowReports}
          columnWidth={columnWidth}
          height={rows.length > 1 ? ROW_HEIGHTS.wrapped : ROW_HEIGHTS.single}
          {...selection}
        />
      ))}
    </Card>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    legendLine: { width: 18, height: 2, borderRadius: 1, backgroundColor: colors.text },
  }),
);
