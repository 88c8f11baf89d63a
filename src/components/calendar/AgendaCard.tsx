import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { FIXED_FRAME_MAX_FONT_SCALE, spacing } from '../../constants/theme';
import { createStylesHook, useTheme } from '../../contexts/ThemeContext';
import { useIsNarrowScreen } from '../../hooks/common/useIsNarrowScreen';
import { AppText } from '../ui/AppText';
import { Badge, type BadgeProps } from '../ui/Badge';
import { Card } from '../ui/Card';
import type { IconName } from '../ui/Icon';
import { Row } from '../ui/Row';
import { IconTile } from '../ui/Tile';
import { Touchable } from '../ui/Touchable';

const TIME_COLUMN_WIDTH = 52;
const CARD_PADDING = 14;

interface AgendaCardProps {
  startText: string;
  endText?: string;
  icon: IconName;
  colorIndex: number | undefined;
  title: ReactNode;
  subtitle: ReactNode;
  badges: BadgeProps[];
  isCancelled: boolean;
  accessibilityLabel: string;
  onPress: () => void;
  /** A button below the pressable part. */
  action?: ReactNode;
  /** Lines of detail. */
  children: ReactNode;
}

/** A lesson or an exam beside its times. With large text the times move above the card. */
export function AgendaCard({
  startText,
  endText,
  icon,
  colorIndex,
  title,
  subtitle,
  badges,
  isCancelled,
  accessibilityLabel,
  onPress,
  action,
  children,
}: AgendaCardProps): ReactNode {
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const isNarrow = useIsNarrowScreen();
  const isStacked = fontScale > FIXED_FRAME_MAX_FONT_SCALE;
  const cancelledStyle = isDark ? styles.outlinedCard : styles.mutedCard;

  return (
    <View style={!isStacked && styles.columns}>
      <View
        aria-hidden
        style={
          isStacked ? styles.timeRow : [styles.timeColumn, { width: TIME_COLUMN_WIDTH * fontScale }]
        }
      >
        <AppText
          variant="captionStrong"
          color={isCancelled ? 'textSecondary' : 'text'}
          style={styles.start}
        >
          {startText}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {endText}
        </AppText>
      </View>
      <Card style={[styles.card, !isStacked && styles.fill, isCancelled && cancelledStyle]}>
        <Touchable aria-label={accessibilityLabel} onPress={onPress} style={styles.summary}>
          <Row>
            {!isNarrow && (
              <IconTile
                icon={icon}
                colorIndex={colorIndex}
                color={isCancelled ? colors.textSecondary : undefined}
              />
            )}
            <View style={styles.fill}>
              <AppText variant="heading" color={isCancelled ? 'textSecondary' : 'text'}>
                {title}
              </AppText>
              <Row gap="sm" isWrapping>
                <AppText variant="caption" color="textSecondary">
                  {subtitle}
                </AppText>
                {badges.map((badge) => (
                  <Badge key={badge.label} {...badge} />
                ))}
              </Row>
            </View>
          </Row>
          <View style={styles.details}>{children}</View>
        </Touchable>
        {action}
      </Card>
    </View>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    columns: { flexDirection: 'row' },
    fill: { flex: 1 },
    timeColumn: { paddingTop: spacing.lg },
    timeRow: { flexDirection: 'row', gap: spacing.sm, padding: spacing.xs },
    start: { fontSize: 14 },
    card: { gap: 10, padding: CARD_PADDING },
    mutedCard: { backgroundColor: colors.surfaceMuted, boxShadow: [] },
    outlinedCard: {
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.background,
      boxShadow: [],
    },
    // The negative margin extends the pressable area over the card's padding.
    summary: { gap: 10, margin: -CARD_PADDING, padding: CARD_PADDING },
    details: { gap: spacing.xs },
  }),
);
