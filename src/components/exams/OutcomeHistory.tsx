import type { ExamResult } from '@cavalletto/domain/exams/outcome';
import { compact, orderBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatDate } from '../../hooks/common/useFormatDate';
import { useLiveQuery } from '../../hooks/common/useLiveQuery';
import { useRecords } from '../../hooks/common/useRecords';
import { queryBookingHistory } from '../../services/exams/managementQueries';
import { AppText } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { ListRow } from '../ui/ListRow';
import { ResultBadge } from './ResultBadge';

/** Every outcome that the booking has had, latest first, with its author and reason. */
export function OutcomeHistory({ bookingId }: { bookingId: string }): ReactNode {
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  const { data: entries = [], error } = useLiveQuery(queryBookingHistory(bookingId));
  const authorIds = entries.map(({ authorId }) => authorId);
  const authors = useRecords('publicProfiles', authorIds, 'never').data;

  if (error) return <Banner tone="warning" message={t('examManagement.outcome.historyError')} />;
  if (entries.length === 0) return null;
  return (
    <View>
      <AppText role="heading" variant="overline" color="textSecondary">
        {t('examManagement.outcome.history')}
      </AppText>
      {orderBy(entries, ['createdAt'], ['desc']).map((entry) => (
        <ListRow
          key={entry.id}
          accessible
          title={entry.reason ?? t('examManagement.outcome.firstRecorded')}
          subtitle={compact([
            authors?.get(entry.authorId)?.fullName,
            formatDate(entry.createdAt, 'dayMonthYear'),
          ]).join(' · ')}
          // A booking with an outcome was never cancelled, so each of its entries is a result.
          trailing={<ResultBadge result={entry.newValue as ExamResult} />}
        />
      ))}
    </View>
  );
}
