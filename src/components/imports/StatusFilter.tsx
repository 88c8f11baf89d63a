import { ROW_STATUSES, type RowResult, type RowStatus } from '@cavalletto/domain/imports/types';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { radius, spacing, type Tone, tones } from '../../constants/theme';
import { useLocale } from '../../contexts/LocaleContext';
import { useTheme } from '../../contexts/ThemeContext';
import { AppText } from '../ui/AppText';
import type { IconName } from '../ui/Icon';
import { Row } from '../ui/Row';
import { StatusIcon } from '../ui/StatusIcon';
import { Touchable } from '../ui/Touchable';

const MIN_TILE_WIDTH = 120;

const STATUS_ICONS: Record<RowStatus, { icon: IconName; tone: Tone }> = {
  new: { icon: 'add', tone: 'success' },
  updated: { icon: 'pencil', tone: 'primary' },
  unchanged: { icon: 'reorder-two', tone: 'neutral' },
  refused: { icon: 'close', tone: 'danger' },
};

interface StatusTileProps {
  status: RowStatus;
  rowCount: number;
  isSelected: boolean;
  onPress: () => void;
}

function StatusTile({ status, rowCount, isSelected, onPress }: StatusTileProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const label = t(`imports.statuses.${status}`);
  const countText = rowCount.toLocaleString(useLocale());
  const { icon, tone } = STATUS_ICONS[status];
  const { foreground, background } = tones[tone];
  return (
    <Touchable
      role="radio"
      aria-label={`${label}: ${countText}`}
      aria-checked={isSelected}
      disabled={rowCount === 0}
      onPress={onPress}
      style={[
        styles.tile,
        { flexBasis: MIN_TILE_WIDTH * fontScale, borderColor: colors.border },
        isSelected && { borderColor: colors[foreground], backgroundColor: colors[background] },
      ]}
    >
      <Row isJustified gap="xs">
        <AppText variant="title" color={rowCount === 0 ? 'textSecondary' : 'text'}>
          {countText}
        </AppText>
        <StatusIcon icon={icon} tone={rowCount === 0 ? 'neutral' : tone} size={24} />
      </Row>
      <AppText variant="caption" color={isSelected ? foreground : 'textSecondary'}>
        {label}
      </AppText>
    </Touchable>
  );
}

interface StatusFilterProps {
  resultsByStatus: Partial<Record<RowStatus, RowResult[]>>;
  value: RowStatus;
  onChange: (status: RowStatus) => void;
}

/** The row count of each status. Pressing one lists its rows. */
export function StatusFilter({ resultsByStatus, value, onChange }: StatusFilterProps): ReactNode {
  return (
    <View role="radiogroup" style={styles.grid}>
      {ROW_STATUSES.map((status) => (
        <StatusTile
          key={status}
          status={status}
          rowCount={resultsByStatus[status]?.length ?? 0}
          isSelected={status === value}
          onPress={() => onChange(status)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    minWidth: '40%',
    paddingHorizontal: 10,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    borderWidth: 1.5,
  },
});
