import type { Notice } from '@cavalletto/domain/notices/types';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NoticeContent } from '../../components/notices/NoticeContent';
import { WithdrawNoticeSheet } from '../../components/notices/WithdrawNoticeSheet';
import { Button } from '../../components/ui/Button';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { useProfile } from '../../contexts/ProfileContext';
import { useRecord } from '../../hooks/common/useRecords';
import { useNoticeLink } from '../../hooks/notices/useNoticeLink';
import { useMarkRead } from '../../hooks/notices/useNoticeReads';
import type { StackScreenProps } from '../../navigation/types';

export function NoticeDetailScreen({
  navigation,
  route,
}: StackScreenProps<'NoticeDetail'>): ReactNode {
  const { t } = useTranslation();
  const markRead = useMarkRead();
  const query = useRecord('notices', route.params.noticeId, 'never');
  const notice = query.data;
  const link = useNoticeLink(notice);
  const isOwn = notice?.authorId === useProfile().id;
  // The sheet keeps a copy, because the listener can report the deletion before the reply arrives.
  const [noticeToWithdraw, setNoticeToWithdraw] = useState<Notice | null>(null);

  const displayedNoticeId = notice?.id;
  useEffect(() => {
    if (displayedNoticeId) markRead(displayedNoticeId);
  }, [displayedNoticeId, markRead]);

  return (
    <Screen
      title={t('notices.detail.title')}
      overline={t(isOwn ? 'notices.sources.sent' : 'notices.overline')}
      isHeaderOverlapped
      footer={
        isOwn ? (
          <Button
            variant="dangerTinted"
            label={t('notices.withdrawal.action')}
            onPress={() => setNoticeToWithdraw(notice)}
          />
        ) : (
          link && <Button {...link} />
        )
      }
    >
      <QueryView query={query} skeleton="detail">
        {(data) => <NoticeContent notice={data} />}
      </QueryView>
      {noticeToWithdraw && (
        <WithdrawNoticeSheet
          notice={noticeToWithdraw}
          onWithdrawn={() => {
            if (navigation.isFocused()) navigation.goBack();
          }}
          onClose={() => setNoticeToWithdraw(null)}
        />
      )}
    </Screen>
  );
}
