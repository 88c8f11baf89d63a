import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Illustration } from '../ui/Illustration';
import { Row } from '../ui/Row';
import { Tile } from '../ui/Tile';

interface PromptCardProps {
  title: string;
  message: string;
  /** The next actions. */
  children?: ReactNode;
}

/** A compact empty state, for a screen that has other content above it. */
export function PromptCard({ title, message, children }: PromptCardProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Card>
      <Row gap="lg">
        <Tile isRound color={colors.primary} size={92}>
          <Illustration name="people" size={66} />
        </Tile>
        <View style={styles.text}>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {message}
          </AppText>
        </View>
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ text: { flex: 1, gap: spacing.xs } });
