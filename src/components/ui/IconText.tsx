import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';

/** A line of secondary text behind a small icon, such as a room or a teacher. */
export function IconText({ icon, children }: { icon: IconName; children: ReactNode }): ReactNode {
  return (
    <Row style={styles.row}>
      <Icon name={icon} size={15} />
      <AppText variant="caption" color="textSecondary">
        {children}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { columnGap: 6 } });
