import { joinTitles } from '@cavalletto/domain/modules/titles';
import { findMissingPrerequisites } from '@cavalletto/domain/study-plan/enrolment';
import { formatGrade } from '@cavalletto/domain/study-plan/grade';
import { getModuleState } from '@cavalletto/domain/study-plan/moduleState';
import type { PlanEntry } from '@cavalletto/domain/study-plan/plan';
import { getCredits } from '@cavalletto/domain/study-plan/summary';
import { useNavigation } from '@react-navigation/native';
import { compact, uniq } from 'es-toolkit';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../contexts/LocaleContext';
import { useTheme } from '../../contexts/ThemeContext';
import { useIsNarrowScreen } from '../../hooks/common/useIsNarrowScreen';
import type { StackScreenProps } from '../../navigation/types';
import { ListRow } from '../ui/ListRow';
import { ModuleTile } from '../ui/ModuleTile';
import { IconTile } from '../ui/Tile';
import { ModuleStateBadge } from './ModuleStateBadge';

function describeWorkload(entry: PlanEntry, t: TFunction): string {
  const { hours } = entry.module;
  const creditsText = t('common.credits', { count: getCredits(entry) });
  return hours > 0 ? `${creditsText} · ${t('studyPlan.hours', { hours })}` : creditsText;
}

function describePrerequisites(entry: PlanEntry, t: TFunction): string | null {
  if (entry.prerequisites.length === 0) return null;
  if (getModuleState(entry) === 'locked') {
    const titles = joinTitles(findMissingPrerequisites(entry.prerequisites));
    return t('studyPlan.missingPrerequisites', { titles });
  }
  const titles = joinTitles(entry.prerequisites.map(({ module }) => module));
  return t('studyPlan.afterPrerequisites', { titles });
}

/** A module with its credits, hours, prerequisites and state. It opens PlanModule. */
export function PlanEntryRow({ entry }: { entry: PlanEntry }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isNarrow = useIsNarrowScreen();
  const locale = useLocale();
  const navigation = useNavigation<StackScreenProps<'PlanModule'>['navigation']>();
  const { module, enrolment } = entry;
  const state = getModuleState(entry);
  const captions = compact([
    describeWorkload(entry, t),
    describePrerequisites(entry, t),
    !enrolment && t('studyPlan.states.not_enrolled'),
  ]);
  const gradeText = enrolment?.grade && formatGrade(enrolment.grade, locale);
  const labelParts = compact([
    module.title,
    t(`studyPlan.states.${state}`),
    gradeText,
    ...captions,
  ]);
  const tile =
    state === 'locked' ? (
      <IconTile icon="lock-closed" color={colors.textSecondary} />
    ) : (
      <ModuleTile module={module} />
    );

  return (
    <ListRow
      aria-label={uniq(labelParts).join(', ')}
      title={module.title}
      subtitle={captions.join('\n')}
      leading={!isNarrow && tile}
      trailing={state !== 'not_enrolled' && <ModuleStateBadge entry={entry} />}
      onPress={() => navigation.push('PlanModule', { moduleId: module.id })}
    />
  );
}
