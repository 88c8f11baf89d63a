import { formatGrade, HONOURS_GRADE, MIN_GRADE } from '@cavalletto/domain/study-plan/grade';
import { chunk, range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FIXED_FRAME_MAX_FONT_SCALE, radius, sizes, spacing } from '../../constants/theme';
import { useLocale } from '../../contexts/LocaleContext';
import { createStylesHook } from '../../contexts/ThemeContext';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';

const COLUMN_COUNT = 5;
const GRADE_ROWS = chunk(range(MIN_GRADE, HONOURS_GRADE + 1), COLUMN_COUNT);

interface GradeGridProps {
  value: number | null;
  onChange: (grade: number) => void;
}

function GradeCell({ grade, value, onChange }: GradeGridProps & { grade: number }): ReactNode {
  const locale = useLocale();
  const styles = useStyles();
  const isSelected = grade === value;
  const isHonours = grade === HONOURS_GRADE;
  return (
    <View style={[styles.cell, isHonours && styles.wideCell]}>
      <Touchable
        role="radio"
        aria-checked={isSelected}
        onPress={() => onChange(grade)}
        style={[styles.option, isSelected && styles.selectedOption]}
      >
        <AppText
          variant="heading"
          color={isSelected ? 'onPrimary' : 'text'}
          maxFontSizeMultiplier={FIXED_FRAME_MAX_FONT_SCALE}
        >
          {isHonours ? formatGrade(grade, locale) : grade}
        </AppText>
      </Touchable>
    </View>
  );
}

export function GradeGrid(props: GradeGridProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={t('examManagement.columns.grade')} style={styles.grid}>
      {GRADE_ROWS.map((grades) => (
        <View key={grades[0]} style={styles.row}>
          {grades.map((grade) => (
            <GradeCell key={grade} grade={grade} {...props} />
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    grid: { margin: -spacing.xs },
    row: { flexDirection: 'row' },
    cell: { width: '20%', padding: spacing.xs },
    wideCell: { width: '40%' },
    option: {
      minHeight: sizes.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.tile,
      borderWidth: 1.5,
      borderColor: colors.controlBorder,
    },
    selectedOption: { borderColor: colors.primary, backgroundColor: colors.primary },
  }),
);
