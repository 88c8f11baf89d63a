import type { LessonFact } from '@cavalletto/domain/calendar/describeLesson';
import { HOUR_MS } from '@cavalletto/domain/common/time';
import { compact, round, upperFirst } from 'es-toolkit';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { LessonDetails } from '../../hooks/calendar/useLessonDetails';
import { useFormatDate } from '../../hooks/common/useFormatDate';
import { useNow } from '../../hooks/common/useNow';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import type { IconName } from '../ui/Icon';
import { Row } from '../ui/Row';
import { IconTile } from '../ui/Tile';
import { FactText, formatSpokenFact } from './FactText';
import { listLessonBadges } from './listLessonBadges';
import { useModuleColor, useTheme } from '../../contexts/ThemeContext';

interface FactRowContent {
  icon: IconName;
  label: string;
  /** One value, or the two ends of an interval. */
  values: LessonFact[];
}

function FactRow({ icon, label, values, color }: FactRowContent & { color: string }): ReactNode {
  const { t } = useTranslation();
  const spokenValue = values.map((fact) => formatSpokenFact(fact, t)).join(' – ');
  return (
    <Row accessible aria-label={`${label}: ${spokenValue}`}>
      <IconTile icon={icon} color={color} />
      <View style={styles.text}>
        <AppText variant="caption" color="textSecondary">
          {label}
        </AppText>
        <AppText variant="bodyStrong">
          {values.map((fact, index) => (
            <Fragment key={index}>
              {index > 0 && ' – '}
              <FactText fact={fact} />
            </Fragment>
          ))}
        </AppText>
      </View>
    </Row>
  );
}

/** The header shows the module and the type, so they get a row only after a change. */
function useFactRows({ lesson, facts }: LessonDetails): FactRowContent[] {
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  const { module, type, date, start, end, room, teacher } = facts;
  const fullDate = { ...date, text: upperFirst(formatDate(lesson.startsAt, 'fullDate')) };
  const duration = t('calendar.summary.hours', {
    count: round((lesson.endsAt - lesson.startsAt) / HOUR_MS, 2),
  });
  return compact<FactRowContent | false>([
    module.previousText !== null && {
      icon: 'book',
      label: t('common.fields.module'),
      values: [module],
    },
    type.previousText !== null && {
      icon: 'brush',
      label: t('calendar.fields.type'),
      values: [type],
    },
    { icon: 'calendar', label: t('calendar.fields.date'), values: [fullDate] },
    { icon: 'time', label: `${t('calendar.fields.time')} · ${duration}`, values: [start, end] },
    { icon: 'location', label: t('common.fields.room'), values: [room] },
    { icon: 'person', label: t('common.fields.teacher'), values: [teacher] },
  ]);
}

export function LessonFactsCard({ details }: { details: LessonDetails }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { lesson, module } = details;
  const rows = useFactRows(details);
  const now = useNow();
  const badges = listLessonBadges(lesson, now, t);
  const hasEnded = lesson.endsAt <= now;
  const moduleColor = useModuleColor(module?.colorIndex ?? 0);
  const isCancelled = lesson.status === 'cancelled';
  return (
    <Card>
      <Row gap="sm" isWrapping>
        {badges.map((badge) => (
          <Badge key={badge.label} {...badge} />
        ))}
        {badges.length === 0 && (
          <Badge
            tone={hasEnded ? 'neutral' : 'primary'}
            label={t(hasEnded ? 'calendar.status.ended' : 'calendar.status.scheduled')}
          />
        )}
        {lesson.seriesId !== null && (
          <Badge tone="neutral" icon="repeat" label={t('calendar.status.weekly')} />
        )}
      </Row>
      {lesson.changeNote !== null && (
        <Banner
          tone={isCancelled ? 'neutral' : 'warning'}
          icon="chatbubble-outline"
          title={t('calendar.detail.noteTitle')}
          message={lesson.changeNote}
        />
      )}
      {rows.map((row) => (
        <FactRow key={row.icon} {...row} color={isCancelled ? colors.textSecondary : moduleColor} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
