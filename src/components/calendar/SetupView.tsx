import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useCompletedSetupSteps } from '../../hooks/calendar/useCompletedSetupSteps';
import { SETUP_STEPS } from '../../services/calendar/setupQueries';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Illustration } from '../ui/Illustration';
import { ListRow } from '../ui/ListRow';
import { ProgressBar } from '../ui/ProgressBar';
import { QueryView } from '../ui/QueryView';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';
import { Screen } from '../ui/Screen';
import { ScreenScrollView } from '../ui/ScreenScrollView';
import { SectionHeader } from '../ui/SectionHeader';
import { StatusIcon } from '../ui/StatusIcon';
import { SetupChecklist } from './SetupChecklist';

const IMPORT_KINDS = ['people', 'modules', 'enrolments'] as const;

function SetupProgressCard({ completedCount }: { completedCount: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <Row>
        <Illustration name="logo" size={72} />
        <View style={styles.progress}>
          <AppText role="heading" variant="title">
            {t('calendar.setup.title')}
          </AppText>
          <ProgressBar fraction={completedCount / SETUP_STEPS.length} color="success" />
          <AppText variant="caption" color="textSecondary">
            {t('calendar.setup.progress', { completedCount, stepCount: SETUP_STEPS.length })}
          </AppText>
        </View>
      </Row>
    </Card>
  );
}

/** The office's Calendar until the academy has its first lesson. */
export function SetupView(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const completedSteps = useCompletedSetupSteps();
  return (
    <Screen
      title={t('common.tabs.Calendar')}
      overline={t('calendar.setup.overline')}
      isHeaderOverlapped
      headerActions={
        <IconButton
          icon="add"
          label={t('calendar.form.newLesson')}
          onPress={() => navigation.navigate('LessonForm')}
        />
      }
    >
      <QueryView query={completedSteps} skeleton="detail">
        {(steps) => (
          <ScreenScrollView>
            <SetupProgressCard completedCount={steps.length} />
            <SetupChecklist completedSteps={steps} />
            <SectionHeader title={t('calendar.setup.importTitle')} />
            <RowGroup>
              {IMPORT_KINDS.map((kind) => (
                <ListRow
                  key={kind}
                  title={t(`calendar.setup.imports.${kind}`)}
                  leading={<StatusIcon icon="document-text-outline" tone="primary" size={36} />}
                  onPress={() => navigation.navigate('Import', { kind })}
                />
              ))}
            </RowGroup>
          </ScreenScrollView>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ progress: { flex: 1, gap: spacing.sm } });
