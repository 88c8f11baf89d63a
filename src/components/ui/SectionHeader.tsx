import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { AppText } from './AppText';
import { Row } from './Row';

interface SectionHeaderProps {
  title: string;
  /** Secondary text at the right edge. */
  caption?: string;
  /** A badge or button at the right edge. */
  children?: ReactNode;
}

export function SectionHeader({ title, caption, children }: SectionHeaderProps): ReactNode {
  return (
    <Row isJustified isWrapping style={styles.header}>
      <AppText role="heading" variant="overline" color="textSecondary">
        {title}
      </AppText>
      {caption !== undefined && (
        <AppText variant="caption" color="textSecondary">
          {caption}
        </AppText>
      )}
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.xs, paddingTop: spacing.xs },
});
