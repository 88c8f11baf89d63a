import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { sizes } from '../../constants/theme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { StatusIcon } from '../ui/StatusIcon';
import { Touchable } from '../ui/Touchable';

interface PastYearRowProps {
  title: string;
  caption: string;
  isComplete: boolean;
  isExpanded: boolean;
  onToggle: () => void;
}

export function PastYearRow({
  title,
  caption,
  isComplete,
  isExpanded,
  onToggle,
}: PastYearRowProps): ReactNode {
  return (
    <Touchable aria-label={`${title}, ${caption}`} aria-expanded={isExpanded} onPress={onToggle}>
      <Row style={styles.row}>
        {isComplete ? (
          <StatusIcon icon="checkmark" tone="success" />
        ) : (
          <StatusIcon icon="hourglass-outline" tone="warning" />
        )}
        <Row isJustified isWrapping gap="xs" style={styles.text}>
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="caption" color="textSecondary">
            {caption}
          </AppText>
        </Row>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { minHeight: sizes.button }, text: { flex: 1 } });
