import type { Module } from '@cavalletto/domain/modules/types';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FIXED_FRAME_MAX_FONT_SCALE, spacing } from '../../constants/theme';
import { useRecords } from '../../hooks/common/useRecords';
import type { StackScreenProps } from '../../navigation/types';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon, type IconName } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { ModuleTile } from '../ui/ModuleTile';
import { Touchable } from '../ui/Touchable';
import { ModuleFactsCard } from './ModuleFactsCard';

interface ShortcutProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

function Shortcut({ icon, label, onPress }: ShortcutProps): ReactNode {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.shortcut}>
      <Card style={styles.shortcutCard}>
        <Icon name={icon} size={22} color="primary" />
        <AppText
          variant="captionStrong"
          color="primary"
          align="center"
          maxFontSizeMultiplier={FIXED_FRAME_MAX_FONT_SCALE}
        >
          {label}
        </AppText>
      </Card>
    </Touchable>
  );
}

/** The office's view of a module: its facts, teacher and prerequisites, and links to its records. */
export function ModuleOverview({ module }: { module: Module }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<StackScreenProps<'ModuleDetail'>['navigation']>();
  const prerequisites = useRecords('modules', module.prerequisiteIds, 'never').data?.values();
  const moduleId = module.id;
  return (
    <>
      <ModuleFactsCard
        module={module}
        onTeacherPress={() => navigation.navigate('Person', { profileId: module.teacherId })}
      >
        {[...(prerequisites ?? [])].map((prerequisite) => (
          <ListRow
            key={prerequisite.id}
            title={prerequisite.title}
            subtitle={t('modules.detail.prerequisite')}
            leading={<ModuleTile module={prerequisite} />}
            onPress={() => navigation.push('ModuleDetail', { moduleId: prerequisite.id })}
          />
        ))}
      </ModuleFactsCard>
      <View style={styles.shortcuts}>
        <Shortcut
          icon="stats-chart-outline"
          label={t('modules.detail.attendance')}
          onPress={() => navigation.navigate('ModuleAttendance', { moduleId })}
        />
        {!module.isArchived && (
          <>
            <Shortcut
              icon="calendar-outline"
              label={t('modules.detail.addLesson')}
              onPress={() => navigation.navigate('LessonForm', { moduleId })}
            />
            <Shortcut
              icon="ribbon-outline"
              label={t('modules.detail.addExamSession')}
              onPress={() => navigation.navigate('ExamSessionForm', { moduleId })}
            />
          </>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  shortcuts: { flexDirection: 'row', gap: spacing.sm },
  shortcut: { flex: 1 },
  shortcutCard: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
});
