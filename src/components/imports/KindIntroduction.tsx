import type { ImportKind } from '@cavalletto/domain/imports/columns';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { AppText } from '../ui/AppText';
import { Illustration } from '../ui/Illustration';
import type { IllustrationName } from '../ui/illustrationMotifs';
import { Row } from '../ui/Row';
import { Tile } from '../ui/Tile';

const ILLUSTRATIONS: Record<ImportKind, IllustrationName> = {
  people: 'people',
  modules: 'modules',
  enrolments: 'studyPlan',
};

export function KindIntroduction({ kind }: { kind: ImportKind }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Row gap="lg" style={styles.row}>
      <Tile color={colors.primary} size={88} isRound>
        <Illustration name={ILLUSTRATIONS[kind]} size={68} />
      </Tile>
      <View style={styles.text}>
        <AppText role="heading" variant="heading">
          {t(`imports.setup.${kind}.title`)}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {t(`imports.setup.${kind}.message`)}
        </AppText>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 14 },
  text: { flex: 1, gap: spacing.xs },
});
