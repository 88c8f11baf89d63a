import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Illustration } from '../ui/Illustration';
import type { IllustrationName } from '../ui/illustrationMotifs';
import { Tile } from '../ui/Tile';

interface StepCardProps {
  illustration: IllustrationName;
  title: string;
  message: string;
  /** The field or the progress that `message` explains. */
  children: ReactNode;
}

export function StepCard({ illustration, title, message, children }: StepCardProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Card>
      <View style={styles.heading}>
        <Tile color={colors.primary} size={104} isRound>
          <Illustration name={illustration} size={80} />
        </Tile>
        <AppText role="heading" variant="title" align="center">
          {title}
        </AppText>
        <AppText color="textSecondary" align="center">
          {message}
        </AppText>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ heading: { alignItems: 'center', gap: spacing.sm } });
