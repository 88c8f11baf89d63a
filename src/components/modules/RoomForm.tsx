import { moduleCallables } from '@cavalletto/domain/modules/callables';
import { type Room, ROOM_KINDS } from '@cavalletto/domain/modules/types';
import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../contexts/ToastContext';
import { useCallable } from '../../hooks/common/useCallable';
import { useSubmitForm } from '../../hooks/common/useSubmitForm';
import { FormScreen } from '../ui/form/FormScreen';
import { SegmentedField } from '../ui/form/SegmentedField';
import { IntegerField, TextField } from '../ui/form/TextField';
import { ArchiveControl } from './ArchiveControl';

const NEW_ROOM_VALUES = { name: '', kind: 'classroom', capacity: undefined } as const;

/** Edits `room`, or creates one when it is null. */
export function RoomForm({ room }: { room: Room | null }): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const form = useSubmitForm({
    schema: moduleCallables.saveRoom.input,
    defaultValues: room
      ? { ...room, expectedUpdatedAt: room.updatedAt }
      : { ...NEW_ROOM_VALUES, id: randomUUID(), expectedUpdatedAt: null },
    submission: useCallable('saveRoom'),
    onSaved: () => showToast(t('modules.roomForm.done')),
  });

  return (
    <FormScreen
      form={form}
      title={room?.name ?? t('modules.roomForm.create')}
      overline={t(room ? 'modules.roomForm.edit' : 'modules.lists.rooms.label')}
      submitLabel={t('modules.roomForm.save')}
    >
      <SegmentedField
        control={form.control}
        name="kind"
        options={ROOM_KINDS.map((kind) => ({ value: kind, label: t(`common.roomKinds.${kind}`) }))}
      />
      <TextField control={form.control} name="name" label={t('modules.fields.name')} />
      <IntegerField
        control={form.control}
        name="capacity"
        label={t('modules.fields.capacity')}
        hint={t('modules.fields.capacityHint')}
      />
      {room && <ArchiveControl collection="rooms" id={room.id} name={room.name} />}
    </FormScreen>
  );
}
