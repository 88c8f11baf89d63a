import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatDate } from '../../hooks/common/useFormatDate';
import { useRecord } from '../../hooks/common/useRecords';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { IconTile } from '../ui/Tile';
import { AttendancePeriodSheet } from './AttendancePeriodSheet';
import type { EnrolmentSheetProps } from './enrolmentSheetProps';
import { RecordPassSheet } from './RecordPassSheet';
import { RemoveEnrolmentSheet } from './RemoveEnrolmentSheet';
import { UndoPassSheet } from './UndoPassSheet';

type SheetName = 'period' | 'pass' | 'undoPass' | 'remove';

export function EnrolmentActions(props: Omit<EnrolmentSheetProps, 'onClose'>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatDate = useFormatDate();
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const { state, passedBookingId, attendanceStartsAt, attendanceEndsAt } = props.enrolment;
  const passedBooking = useRecord('bookings', passedBookingId ?? undefined, 'never').data;
  const isPassed = state === 'passed';
  const sheetProps = { ...props, onClose: () => setOpenSheet(null) };
  return (
    <>
      <RowGroup>
        <ListRow
          title={t('people.period.title')}
          subtitle={`${formatDate(attendanceStartsAt, 'dayMonthYear')} – ${formatDate(attendanceEndsAt - 1, 'dayMonthYear')}`}
          leading={<IconTile icon="calendar" />}
          onPress={() => setOpenSheet('period')}
        />
        {!passedBookingId && (
          <ListRow
            title={t(isPassed ? 'people.pass.correct' : 'people.pass.action')}
            subtitle={t(isPassed ? 'people.pass.correctDescription' : 'people.pass.description')}
            leading={<IconTile icon="ribbon" colorIndex={1} />}
            onPress={() => setOpenSheet('pass')}
          />
        )}
        {passedBooking && (
          <ListRow
            title={t('people.enrolment.openRoster')}
            subtitle={t('people.enrolment.openRosterDescription')}
            leading={<IconTile icon="ribbon" colorIndex={1} />}
            onPress={() => navigation.navigate('Roster', { sessionId: passedBooking.sessionId })}
          />
        )}
      </RowGroup>
      {!passedBookingId && (
        <Button
          variant="dangerText"
          label={t(isPassed ? 'people.undoPass.action' : 'people.removal.action')}
          onPress={() => setOpenSheet(isPassed ? 'undoPass' : 'remove')}
        />
      )}
      {openSheet === 'period' && <AttendancePeriodSheet {...sheetProps} />}
      {openSheet === 'pass' && <RecordPassSheet {...sheetProps} />}
      {openSheet === 'undoPass' && <UndoPassSheet {...sheetProps} />}
      {openSheet === 'remove' && <RemoveEnrolmentSheet {...sheetProps} />}
    </>
  );
}
