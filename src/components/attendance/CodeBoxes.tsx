import { CODE_LENGTH } from '@cavalletto/domain/attendance/code';
import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FIXED_FRAME_MAX_FONT_SCALE, fontFamilies, radius } from '../../constants/theme';
import { createStylesHook, useTheme } from '../../contexts/ThemeContext';
import { AppText } from '../ui/AppText';
import { Row } from '../ui/Row';

interface CodeBoxesProps {
  code: string;
  /** The server's verdict. Without one, the box of the next digit is highlighted. */
  tone?: 'success' | 'danger';
}

export function CodeBoxes({ code, tone }: CodeBoxesProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Row aria-hidden gap="sm" style={styles.row}>
      {range(CODE_LENGTH).map((index) => (
        <View
          key={index}
          style={[
            styles.box,
            index === code.length && styles.activeBox,
            tone && { borderColor: colors[tone] },
          ]}
        >
          <AppText
            color={tone}
            maxFontSizeMultiplier={FIXED_FRAME_MAX_FONT_SCALE}
            style={styles.digit}
          >
            {code[index]}
          </AppText>
        </View>
      ))}
    </Row>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    row: { justifyContent: 'center' },
    box: {
      flex: 1,
      maxWidth: 56,
      height: 62,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.control,
      borderWidth: 1.5,
      borderColor: colors.controlTrack,
      backgroundColor: colors.surface,
    },
    activeBox: { borderWidth: 2, borderColor: colors.primary },
    digit: { fontFamily: fontFamilies.bold, fontSize: 28, lineHeight: 34 },
  }),
);
