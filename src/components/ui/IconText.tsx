import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { typography } from '../../constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';

/** A line of secondary text behind a small icon, such as a room or a teacher. */
export function IconText({ icon, children }: { icon: IconName; children: ReactNode }): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <Row style={styles.row}>
      <View style={[styles.icon, { height: typography.caption.lineHeight * fontScale }]}>
        <Icon name={icon} size={15} />
      </View>
      <AppText variant="caption" color="textSecondary">
        {children}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: 6, alignItems: 'flex-start' },
  icon: { justifyContent: 'center' },
});
