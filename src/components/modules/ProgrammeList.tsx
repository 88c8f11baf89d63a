import type { Programme } from '@cavalletto/domain/modules/types';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLiveQuery } from '../../hooks/common/useLiveQuery';
import { queryCatalogue } from '../../services/modules/catalogueQueries';
import { EmptyState } from '../ui/EmptyState';
import { QueryView } from '../ui/QueryView';
import { IconTile } from '../ui/Tile';
import { type CatalogueItem, CatalogueList } from './CatalogueList';

export function ProgrammeList({ onAdd }: { onAdd: () => void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const programmes = useLiveQuery(queryCatalogue('programmes'));

  function buildItem(programme: Programme): CatalogueItem {
    return {
      id: programme.id,
      title: programme.name,
      subtitle: [
        t('common.credits', { count: programme.requiredCredits }),
        t('modules.moduleCount', { count: programme.moduleIds.length }),
      ].join(' · '),
      sectionTitle: t('modules.lists.programmes.label'),
      isArchived: programme.isArchived,
      leading: <IconTile icon="school" />,
      onPress: () => navigation.navigate('ProgrammeForm', { programmeId: programme.id }),
    };
  }

  return (
    <QueryView query={programmes} skeleton="rows">
      {(data) => (
        <CatalogueList
          items={data.map(buildItem)}
          searchLabel={t('modules.lists.programmes.search')}
          emptyState={
            <EmptyState
              illustration="studyPlan"
              title={t('modules.lists.programmes.emptyTitle')}
              message={t('modules.lists.programmes.emptyMessage')}
              action={{ label: t('modules.addFirstProgramme'), onPress: onAdd }}
            />
          }
        />
      )}
    </QueryView>
  );
}
