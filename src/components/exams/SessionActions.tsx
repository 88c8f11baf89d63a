import { isPastDeadline } from '@cavalletto/domain/exams/bookingChecks';
import type { SessionOccupancy } from '@cavalletto/domain/exams/sessionPhase';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { useNow } from '../../hooks/common/useNow';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { IconTile } from '../ui/Tile';
import { CancelSessionSheet, SessionStatusSheet } from './SessionSheets';

const ACTION_ICONS = {
  editSession: 'create-outline',
  closeBooking: 'lock-closed-outline',
  reopenBooking: 'lock-open-outline',
  cancelSession: 'close-circle-outline',
} as const;

type SessionAction = keyof typeof ACTION_ICONS;

function listActions({ session, availability }: SessionOccupancy, now: number): SessionAction[] {
  if (session.status === 'held') return ['editSession'];
  if (session.status === 'cancelled') {
    // An interrupted cancellation leaves bookings, which a second one cancels.
    return availability.activeBookingCount > 0 ? ['cancelSession'] : [];
  }
  if (isPastDeadline(session, now)) return ['editSession', 'cancelSession'];
  const statusAction = session.status === 'open' ? 'closeBooking' : 'reopenBooking';
  return ['editSession', statusAction, 'cancelSession'];
}

/** The office's "Manage" button on a roster, with its menu and confirmations. */
export function SessionActions({ exam }: { exam: SessionOccupancy }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const [sheet, setSheet] = useState<SessionAction | 'menu' | null>(null);
  const actions = listActions(exam, useNow([exam.session.bookingClosesAt]));
  const sessionId = exam.session.id;
  const closeSheet = (): void => setSheet(null);

  function selectAction(action: SessionAction): void {
    if (action !== 'editSession') return setSheet(action);
    closeSheet();
    navigation.navigate('ExamSessionForm', { sessionId });
  }

  return (
    <>
      {actions.length > 0 && (
        <Button
          isCompact
          variant="tinted"
          icon="options-outline"
          label={t('examManagement.manage')}
          onPress={() => setSheet('menu')}
        />
      )}
      {sheet === 'menu' && (
        <Sheet title={t('examManagement.manage')} onClose={closeSheet}>
          <View>
            {actions.map((action) => (
              <ListRow
                key={action}
                title={t(`examManagement.${action}.action`)}
                subtitle={t(`examManagement.${action}.summary`)}
                leading={
                  <IconTile
                    icon={ACTION_ICONS[action]}
                    color={action === 'cancelSession' ? colors.danger : colors.primary}
                  />
                }
                onPress={() => selectAction(action)}
              />
            ))}
          </View>
        </Sheet>
      )}
      {(sheet === 'closeBooking' || sheet === 'reopenBooking') && (
        <SessionStatusSheet action={sheet} sessionId={sessionId} onClose={closeSheet} />
      )}
      {sheet === 'cancelSession' && <CancelSessionSheet exam={exam} onClose={closeSheet} />}
    </>
  );
}
