import { formatAcademicYear } from '@cavalletto/domain/common/formatDate';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FIXED_FRAME_MAX_FONT_SCALE, radius } from '../../constants/theme';
import { createStylesHook } from '../../contexts/ThemeContext';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';

interface AcademicYearStepperProps {
  value: number;
  maxValue: number;
  onChange: (academicYear: number) => void;
}

/** Steps through academic years, on a screen's header. */
export function AcademicYearStepper({
  value,
  maxValue,
  onChange,
}: AcademicYearStepperProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row isJustified style={styles.stepper}>
      <IconButton
        icon="caret-back"
        color="onHeaderSecondary"
        label={t('attendance.module.previousYear')}
        onPress={() => onChange(value - 1)}
      />
      <AppText
        variant="bodyStrong"
        color="onHeader"
        align="center"
        maxFontSizeMultiplier={FIXED_FRAME_MAX_FONT_SCALE}
      >
        {formatAcademicYear(value)}
      </AppText>
      <IconButton
        icon="caret-forward"
        color="onHeaderSecondary"
        label={t('attendance.module.nextYear')}
        isDisabled={value >= maxValue}
        onPress={() => onChange(value + 1)}
      />
    </Row>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    stepper: { borderRadius: radius.tile, backgroundColor: colors.headerControl },
  }),
);
