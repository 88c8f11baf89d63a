import { formatEmailForDisplay, getFirstName } from '@cavalletto/domain/people/names';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { BookingTicket } from '../../components/exams/BookingTicket';
import { ReminderRow } from '../../components/settings/ReminderRow';
import { AppText } from '../../components/ui/AppText';
import { BrandScreen } from '../../components/ui/BrandScreen';
import { Button } from '../../components/ui/Button';
import { Icon } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { Skeleton } from '../../components/ui/Skeleton';
import { IconTile } from '../../components/ui/Tile';
import { getTileColor, MOTION_DURATION_MS, radius, spacing } from '../../constants/theme';
import { useProfile } from '../../contexts/ProfileContext';
import { createStylesHook } from '../../contexts/ThemeContext';
import { useBookedExam } from '../../hooks/exams/useBookedExams';
import { useAddToCalendar } from '../../hooks/settings/useAddToCalendar';
import type { StackScreenProps } from '../../navigation/types';

export function BookingConfirmationScreen({
  navigation,
  route,
}: StackScreenProps<'BookingConfirmation'>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fullName, email } = useProfile();
  const addToCalendar = useAddToCalendar();
  const exam = useBookedExam(route.params.bookingId).data;
  return (
    <BrandScreen
      footer={
        <>
          {exam && (
            <Button
              variant="onHeader"
              icon="calendar-outline"
              label={t('settings.calendar.add')}
              onPress={() => addToCalendar(exam)}
            />
          )}
          <Button variant="accent" label={t('common.done')} onPress={() => navigation.goBack()} />
        </>
      }
    >
      <View style={styles.heading}>
        <Animated.View entering={ZoomIn.duration(MOTION_DURATION_MS)} style={styles.outerCircle}>
          <View style={styles.innerCircle}>
            <Icon name="checkmark" size={36} color="onAccent" />
          </View>
        </Animated.View>
        <AppText role="heading" variant="display" color="onHeader" align="center">
          {t('booking.confirmation.title')}
        </AppText>
        <AppText variant="caption" color="onHeaderSecondary" align="center">
          {t('booking.confirmation.greeting', { name: getFirstName(fullName) })}
        </AppText>
      </View>
      {exam ? (
        <BookingTicket exam={exam}>
          <ListRow
            title={t('settings.confirmationSent')}
            subtitle={formatEmailForDisplay(email)}
            leading={<IconTile icon="mail-outline" />}
          />
          {exam.booking.status === 'booked' && <ReminderRow exam={exam} />}
        </BookingTicket>
      ) : (
        <Skeleton shape="detail" />
      )}
    </BrandScreen>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    heading: { alignItems: 'center', gap: spacing.sm },
    outerCircle: {
      padding: spacing.sm,
      borderRadius: radius.pill,
      backgroundColor: getTileColor(colors.accent),
    },
    innerCircle: {
      width: 64,
      height: 64,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.pill,
      backgroundColor: colors.accent,
    },
  }),
);
