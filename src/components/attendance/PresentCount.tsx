import { type Attendee, isPresent } from '@cavalletto/domain/attendance/attendees';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../constants/theme';
import { AppText } from '../ui/AppText';
import { Row } from '../ui/Row';

interface PresentCountProps {
  attendees: Attendee[];
  /** A text button at the right edge. */
  children: ReactNode;
}

/** The heading of an attendee list: "18 of 24 present". */
export function PresentCount({ attendees, children }: PresentCountProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row isJustified isWrapping style={styles.row}>
      <AppText role="heading" color="textSecondary">
        <AppText variant="title">{attendees.filter(isPresent).length}</AppText>{' '}
        {t('attendance.lesson.ofTotalPresent', { total: attendees.length })}
      </AppText>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    alignContent: 'center',
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.xs,
    paddingLeft: spacing.xs,
  },
});
