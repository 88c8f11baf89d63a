import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useModuleColor } from '../../contexts/ThemeContext';
import { useFormatDate } from '../../hooks/common/useFormatDate';
import { AppText } from './AppText';
import { Tile } from './Tile';

export function DateTile({ time, colorIndex }: { time: number; colorIndex: number }): ReactNode {
  const formatDate = useFormatDate();
  const color = useModuleColor(colorIndex);
  return (
    <Tile color={color} size={56}>
      <AppText variant="title" allowFontScaling={false} style={[styles.day, { color }]}>
        {formatDate(time, 'dayOfMonth')}
      </AppText>
      <AppText variant="overline" allowFontScaling={false} style={{ color }}>
        {formatDate(time, 'shortMonth')}
      </AppText>
    </Tile>
  );
}

const styles = StyleSheet.create({ day: { fontSize: 24, lineHeight: 27 } });
