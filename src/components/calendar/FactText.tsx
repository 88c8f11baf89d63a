import type { LessonFact } from '@cavalletto/domain/calendar/describeLesson';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';
import { fontFamilies } from '../../constants/theme';
import { createStylesHook } from '../../contexts/ThemeContext';

/** Words `fact` for a screen reader, which does not announce a strikethrough. */
export function formatSpokenFact({ text, previousText }: LessonFact, t: TFunction): string {
  return previousText === null ? text : t('calendar.replacedValue', { text, previousText });
}

/** The value of `fact`, after its replaced value struck through. Use it inside an AppText. */
export function FactText({ fact: { text, previousText } }: { fact: LessonFact }): ReactNode {
  const styles = useStyles();
  if (previousText === null) return text;
  return (
    <>
      <Text style={styles.previous}>{previousText}</Text> <Text style={styles.current}>{text}</Text>
    </>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    previous: {
      color: colors.textSecondary,
      fontFamily: fontFamilies.medium,
      textDecorationLine: 'line-through',
    },
    current: { color: colors.text, fontFamily: fontFamilies.bold },
  }),
);
