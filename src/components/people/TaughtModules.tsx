import { compareText } from '@cavalletto/domain/common/search';
import type { Profile } from '@cavalletto/domain/people/types';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecords } from '../../hooks/common/useRecords';
import { Badge } from '../ui/Badge';
import { EmptyState } from '../ui/EmptyState';
import { QueryFallback } from '../ui/QueryFallback';
import { RowGroup } from '../ui/RowGroup';
import { SectionHeader } from '../ui/SectionHeader';
import { ModuleSummaryRow } from './ModuleSummaryRow';

export function TaughtModules({ teacher }: { teacher: Profile }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: modulesById, error } = useRecords('modules', teacher.moduleIds, 'never');
  if (!modulesById) return <QueryFallback error={error} skeleton="rows" />;

  const modules = [...modulesById.values()]
    .filter((module) => !module.isArchived)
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
              module.teacherId !== teacher.id && (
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
