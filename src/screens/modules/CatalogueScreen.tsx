import { CATALOGUE_COLLECTIONS, type CatalogueCollection } from '@cavalletto/domain/modules/types';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ModuleList } from '../../components/modules/ModuleList';
import { ProgrammeList } from '../../components/modules/ProgrammeList';
import { RoomList } from '../../components/modules/RoomList';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { SegmentedControl } from '../../components/ui/SegmentedControl';

const SEGMENTS = {
  modules: { List: ModuleList, formRoute: 'ModuleForm' },
  rooms: { List: RoomList, formRoute: 'RoomForm' },
  programmes: { List: ProgrammeList, formRoute: 'ProgrammeForm' },
} as const;

/** The office's Modules tab. */
export function CatalogueScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [collection, setCollection] = useState<CatalogueCollection>('modules');
  const { List, formRoute } = SEGMENTS[collection];

  function openForm(): void {
    navigation.navigate(formRoute);
  }

  return (
    <Screen
      title={t('modules.title')}
      overline={t('modules.overline')}
      headerActions={
        <>
          {collection === 'modules' && (
            <IconButton
              icon="cloud-upload-outline"
              label={t('modules.import')}
              onPress={() => navigation.navigate('Import', { kind: 'modules' })}
            />
          )}
          <IconButton icon="add" label={t(`modules.lists.${collection}.add`)} onPress={openForm} />
        </>
      }
      headerContent={
        <SegmentedControl
          placement="header"
          value={collection}
          onChange={setCollection}
          options={CATALOGUE_COLLECTIONS.map((value) => ({
            value,
            label: t(`modules.lists.${value}.label`),
          }))}
        />
      }
    >
      <List onAdd={openForm} />
    </Screen>
  );
}
