import { compact, upperFirst } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { radius, spacing } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { useFormatDate } from '../../hooks/common/useFormatDate';
import type { BookedExam } from '../../hooks/exams/useBookedExams';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { DateTile } from '../ui/DateTile';
import { FactGrid } from '../ui/FactGrid';
import { Row } from '../ui/Row';
import { Title } from '../ui/Title';

interface BookingTicketProps {
  exam: BookedExam;
  /** Content below the perforation. */
  children?: ReactNode;
}

export function BookingTicket({
  exam: { booking, session, module, room, teacherName },
  children,
}: BookingTicketProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formatDate = useFormatDate();
  const hasStub = Boolean(children);
  return (
    <View>
      <Card style={[styles.part, hasStub && styles.upperPart]}>
        <Row>
          <DateTile time={session.startsAt} colorIndex={module.colorIndex} />
          <View style={styles.titles}>
            <Title>{module.title}</Title>
            <AppText variant="caption" color="textSecondary">
              {compact([teacherName, t('common.credits', { count: module.credits })]).join(' · ')}
            </AppText>
          </View>
        </Row>
        <FactGrid
          columnCount={2}
          facts={compact([
            {
              label: t('booking.facts.when'),
              value: upperFirst(formatDate(session.startsAt, 'shortDateTime')),
            },
            { label: t('booking.facts.where'), value: room.name },
            {
              label: t('booking.facts.bookedOn'),
              value: formatDate(booking.createdAt, 'dayMonthTime'),
            },
            booking.status === 'booked' && {
              label: t('booking.facts.cancelUntil'),
              value: formatDate(session.bookingClosesAt, 'dayMonthTime'),
            },
          ])}
        />
      </Card>
      {hasStub && (
        <Card style={[styles.part, styles.lowerPart]}>
          <View style={styles.perforation}>
            <Svg width="100%" height={2}>
              <Line
                x1={0}
                x2="100%"
                y1={1}
                y2={1}
                stroke={colors.border}
                strokeWidth={2}
                strokeDasharray="6 4"
              />
            </Svg>
          </View>
          {children}
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  part: { gap: spacing.lg, padding: spacing.xl, boxShadow: 'none' },
  upperPart: { borderBottomLeftRadius: radius.tile, borderBottomRightRadius: radius.tile },
  lowerPart: {
    gap: 0,
    paddingVertical: spacing.md,
    borderTopLeftRadius: radius.tile,
    borderTopRightRadius: radius.tile,
  },
  perforation: { position: 'absolute', top: -1, left: spacing.xl, right: spacing.xl },
  titles: { flex: 1 },
});
