import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type CatalogueModule, useModuleCatalogue } from '../../hooks/modules/useModuleCatalogue';
import { EmptyState } from '../ui/EmptyState';
import { ModuleTile } from '../ui/ModuleTile';
import { QueryView } from '../ui/QueryView';
import { type CatalogueItem, CatalogueList } from './CatalogueList';

export function ModuleList({ onAdd }: { onAdd: () => void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const modules = useModuleCatalogue();

  function buildItem(module: CatalogueModule): CatalogueItem {
    const creditsText = t('common.credits', { count: module.credits });
    return {
      id: module.id,
      title: module.title,
      subtitle: compact([module.code, creditsText, module.teacherName]).join(' · '),
      sectionTitle: t('common.year', { year: module.year }),
      isArchived: module.isArchived,
      leading: <ModuleTile module={module} />,
      onPress: () => navigation.navigate('ModuleDetail', { moduleId: module.id }),
    };
  }

  return (
    <QueryView query={modules} skeleton="rows">
      {(data) => (
        <CatalogueList
          items={data.map(buildItem)}
          searchLabel={t('modules.lists.modules.search')}
          emptyState={
            <EmptyState
              illustration="modules"
              title={t('modules.lists.modules.emptyTitle')}
              message={t('modules.lists.modules.emptyMessage')}
              action={{ label: t('common.fields.addModule'), onPress: onAdd }}
            />
          }
        />
      )}
    </QueryView>
  );
}
