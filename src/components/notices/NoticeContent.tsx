import { getNoticeText } from '@cavalletto/domain/notices/systemNotice';
import type { Notice } from '@cavalletto/domain/notices/types';
import { upperFirst } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../contexts/LocaleContext';
import { useServices } from '../../contexts/ServicesContext';
import { useFormatDate } from '../../hooks/common/useFormatDate';
import { useRecord } from '../../hooks/common/useRecords';
import { useAudienceLabel } from '../../hooks/notices/useAudienceLabel';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';
import { ScreenScrollView } from '../ui/ScreenScrollView';
import { StatusIcon } from '../ui/StatusIcon';
import { CategoryTile } from './CategoryTile';
import { NoticeBody } from './NoticeBody';

const AVATAR_SIZE = 40;

/** The author and the audience. Offline, a name that is not in the cache is omitted. */
function NoticeParticipants({ notice }: { notice: Notice }): ReactNode {
  const { t } = useTranslation();
  const { academyName } = useServices();
  const { data: author } = useRecord('publicProfiles', notice.authorId ?? undefined);
  const audienceLabel = useAudienceLabel(notice);
  const isAutomatic = notice.authorId === null;

  if (!isAutomatic && !author && audienceLabel === undefined) return null;
  return (
    <RowGroup>
      {isAutomatic && (
        <ListRow
          leading={<StatusIcon icon="school" tone="primary" size={AVATAR_SIZE} />}
          title={academyName}
          subtitle={t('notices.detail.automatic')}
        />
      )}
      {author && (
        <ListRow
          leading={<Avatar fullName={author.fullName} />}
          title={author.fullName}
          subtitle={t(`common.roles.${author.role}`)}
        />
      )}
      {audienceLabel !== undefined && (
        <ListRow
          leading={
            <StatusIcon
              icon={notice.audience === 'profile' ? 'person' : 'people'}
              tone="neutral"
              size={AVATAR_SIZE}
            />
          }
          title={audienceLabel}
          subtitle={t('notices.detail.recipients')}
        />
      )}
    </RowGroup>
  );
}

export function NoticeContent({ notice }: { notice: Notice }): ReactNode {
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  const { title, body } = getNoticeText(notice, useLocale());
  const date = upperFirst(formatDate(notice.createdAt, 'fullDate'));
  return (
    <ScreenScrollView>
      <Card>
        <Row>
          <CategoryTile category={notice.category} />
          <View style={styles.caption}>
            <AppText variant="overline" color="textSecondary">
              {t(`notices.categories.${notice.category}`)}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {date} · {formatDate(notice.createdAt, 'time')}
            </AppText>
          </View>
        </Row>
        <AppText selectable role="heading" variant="title">
          {title}
        </AppText>
        <NoticeBody body={body} />
      </Card>
      <NoticeParticipants notice={notice} />
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({ caption: { flex: 1 } });
