import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RoomForm } from '../../components/modules/RoomForm';
import { RecordLoader } from '../../components/ui/form/RecordLoader';
import type { StackScreenProps } from '../../navigation/types';

export function RoomFormScreen({ route }: StackScreenProps<'RoomForm'>): ReactNode {
  const { t } = useTranslation();
  return (
    <RecordLoader collection="rooms" id={route.params?.roomId} title={t('modules.roomForm.edit')}>
      {(room) => <RoomForm room={room} />}
    </RecordLoader>
  );
}
