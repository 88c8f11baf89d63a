import {
  addDays,
  getAcademicYear,
  isSameDay,
  parseAcademyTime,
  toDateKey,
} from '@cavalletto/domain/common/time';
import { groupBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatDate } from '../../hooks/common/useFormatDate';
import { useNow } from '../../hooks/common/useNow';
import type { NoticeFeed } from '../../hooks/notices/useNoticeFeed';
import { NotificationPrompt } from '../settings/NotificationPrompt';
import { Chip, ChipBar } from '../ui/ChipBar';
import { ScreenList } from '../ui/ScreenList';
import { SectionHeader } from '../ui/SectionHeader';
import { CategoryChips } from './CategoryChips';
import { NoticeCard } from './NoticeCard';
import { NoticeListEmptyState } from './NoticeListEmptyState';
import { NoticeListFooter } from './NoticeListFooter';

function DayHeader({ dateKey }: { dateKey: string }): ReactNode {
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  const now = useNow();
  const time = parseAcademyTime(dateKey);

  if (isSameDay(time, now)) return <SectionHeader title={t('notices.today')} />;
  if (isSameDay(time, addDays(now, -1))) return <SectionHeader title={t('notices.yesterday')} />;
  const isCurrentYear = getAcademicYear(time) === getAcademicYear(now);
  return <SectionHeader title={formatDate(time, isCurrentYear ? 'longDate' : 'fullDate')} />;
}

export function NoticeList({ feed }: { feed: NoticeFeed }): ReactNode {
  const { t } = useTranslation();
  const { filter, selectFilter } = feed;
  const noticesByDateKey = groupBy(feed.notices, ({ createdAt }) => toDateKey(createdAt));
  return (
    <ScreenList
      header={
        filter.source === 'received' && (
          <>
            <NotificationPrompt />
            <ChipBar>
              <Chip
                label={t('notices.allCategories')}
                isSelected={filter.category === null}
                onPress={() => selectFilter({ ...filter, category: null })}
              />
              <CategoryChips
                value={filter.category}
                onChange={(category) => selectFilter({ ...filter, category })}
              />
            </ChipBar>
          </>
        )
      }
      sections={Object.entries(noticesByDateKey).map(([dateKey, notices]) => ({
        key: dateKey,
        header: <DayHeader dateKey={dateKey} />,
        items: notices,
      }))}
      getItemKey={({ id }) => id}
      renderItem={(notice) => <NoticeCard notice={notice} />}
      emptyState={<NoticeListEmptyState feed={feed} />}
      footer={<NoticeListFooter feed={feed} />}
      onEndReached={feed.loadNextPage}
    />
  );
}
