import type { Room } from '@cavalletto/domain/modules/types';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLiveQuery } from '../../hooks/common/useLiveQuery';
import { queryCatalogue } from '../../services/modules/catalogueQueries';
import { EmptyState } from '../ui/EmptyState';
import { QueryView } from '../ui/QueryView';
import { IconTile } from '../ui/Tile';
import { type CatalogueItem, CatalogueList } from './CatalogueList';

const ROOM_TILES = {
  classroom: { icon: 'easel', colorIndex: 2 },
  workshop: { icon: 'color-palette', colorIndex: 0 },
} as const;

export function RoomList({ onAdd }: { onAdd: () => void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const rooms = useLiveQuery(queryCatalogue('rooms'));

  function buildItem(room: Room): CatalogueItem {
    return {
      id: room.id,
      title: room.name,
      subtitle: t('modules.seatCount', { count: room.capacity }),
      sectionTitle: t(`modules.roomKinds.${room.kind}`),
      isArchived: room.isArchived,
      leading: <IconTile {...ROOM_TILES[room.kind]} />,
      onPress: () => navigation.navigate('RoomForm', { roomId: room.id }),
    };
  }

  return (
    <QueryView query={rooms} skeleton="rows">
      {(data) => (
        <CatalogueList
          items={data.map(buildItem)}
          searchLabel={t('modules.lists.rooms.search')}
          emptyState={
            <EmptyState
              illustration="rooms"
              title={t('modules.lists.rooms.emptyTitle')}
              message={t('modules.lists.rooms.emptyMessage')}
              action={{ label: t('common.fields.addRoom'), onPress: onAdd }}
            />
          }
        />
      )}
    </QueryView>
  );
}
