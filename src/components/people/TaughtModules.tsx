import { compareText } from '@cavalletto/domain/common/search';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLiveQuery } from '../../hooks/common/useLiveQuery';
import { queryCatalogue } from '../../services/modules/catalogueQueries';
import { Badge } from '../ui/Badge';
import { EmptyState } from '../ui/EmptyState';
import { QueryFallback } from '../ui/QueryFallback';
import { RowGroup } from '../ui/RowGroup';
import { SectionHeader } from '../ui/SectionHeader';
import { ModuleSummaryRow } from './ModuleSummaryRow';

export function TaughtModules({ teacherId }: { teacherId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: catalogue, error } = useLiveQuery(queryCatalogue('modules'));
  if (!catalogue) return <QueryFallback error={error} skeleton="rows" />;

  const modules = catalogue
    .filter((module) => !module.isArchived)
    .filter((module) => [module.teacherId, ...module.substituteTeacherIds].includes(teacherId))
    .sort((first, second) => compareText(first.title, second.title));
  if (modules.length === 0) {
    return (
      <EmptyState
        illustration="modules"
        title={t('people.record.noTeaching.title')}
        message={t('people.record.noTeaching.message')}
        action={{
          label: t('people.enrol.addModule'),
          onPress: () => navigation.navigate('ModuleForm'),
        }}
      />
    );
  }
  return (
    <>
      <SectionHeader
        title={t('people.record.teaches')}
        caption={t('modules.moduleCount', { count: modules.length })}
      />
      <RowGroup>
        {modules.map((module) => (
          <ModuleSummaryRow
            key={module.id}
            module={module}
            trailing={
              module.teacherId !== teacherId && (
                <Badge tone="neutral" label={t('people.record.substitute')} />
              )
            }
            onPress={() => navigation.navigate('ModuleDetail', { moduleId: module.id })}
          />
        ))}
      </RowGroup>
    </>
  );
}
