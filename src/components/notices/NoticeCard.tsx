import type { FeedNotice } from '@cavalletto/domain/notices/reads';
import { getNoticeText } from '@cavalletto/domain/notices/systemNotice';
import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radius, spacing } from '../../constants/theme';
import { useLocale } from '../../contexts/LocaleContext';
import { useProfile } from '../../contexts/ProfileContext';
import { createStylesHook } from '../../contexts/ThemeContext';
import { useFormatDate } from '../../hooks/common/useFormatDate';
import { useAudienceLabel } from '../../hooks/notices/useAudienceLabel';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { Touchable } from '../ui/Touchable';
import { CategoryTile } from './CategoryTile';

/** More than two lines hold, and little enough for a screen reader to speak in a list. */
const PREVIEW_LENGTH = 240;

export function NoticeCard({ notice }: { notice: FeedNotice }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatDate = useFormatDate();
  const styles = useStyles();
  const { title, body } = getNoticeText(notice, useLocale());
  const isOwn = notice.authorId === useProfile().id;
  const audienceLabel = useAudienceLabel(notice);
  const overline = compact([
    t(`notices.categories.${notice.category}`),
    (isOwn || notice.category === 'course') && audienceLabel,
  ]).join(' · ');
  const time = formatDate(notice.createdAt, 'time');
  const preview = body.replace(/\s+/g, ' ').slice(0, PREVIEW_LENGTH);

  return (
    <Touchable
      aria-label={compact([notice.isUnread && t('notices.unread'), title, overline, time]).join(
        ', ',
      )}
      accessibilityHint={preview}
      onPress={() => navigation.navigate('NoticeDetail', { noticeId: notice.id })}
    >
      <Card style={styles.card}>
        <CategoryTile category={notice.category} />
        <View style={styles.text}>
          <Row gap="sm">
            <AppText
              variant="overline"
              color="textSecondary"
              numberOfLines={1}
              style={styles.overline}
            >
              {overline}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {time}
            </AppText>
            {notice.isUnread && <View style={styles.unreadMark} />}
          </Row>
          <AppText variant={notice.isUnread ? 'heading' : 'bodyStrong'} numberOfLines={3}>
            {title}
          </AppText>
          <AppText variant="caption" color="textSecondary" numberOfLines={2}>
            {preview}
          </AppText>
        </View>
      </Card>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    card: { flexDirection: 'row', padding: 14 },
    text: { flex: 1, gap: 2 },
    overline: { flex: 1 },
    unreadMark: {
      width: spacing.sm,
      height: spacing.sm,
      borderRadius: radius.pill,
      backgroundColor: colors.danger,
    },
  }),
);
