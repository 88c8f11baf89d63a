import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../contexts/ToastContext';
import { useCallable } from '../../hooks/common/useCallable';
import { useRecord } from '../../hooks/common/useRecords';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { ConfirmationSheet } from '../ui/ConfirmationSheet';
import { type CatalogueRecordProps, RestoreButton } from './RestoreButton';

interface ArchiveControlProps extends CatalogueRecordProps {
  /** A consequence of archiving this particular record. */
  warning?: string;
}

function ArchiveSheet({
  collection,
  id,
  name,
  warning,
  onClose,
}: ArchiveControlProps & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const submission = useCallable('setArchived');

  async function archiveRecord(): Promise<void> {
    const result = await submission.submit({ collection, id, isArchived: true });
    if (!result.ok) return;
    showToast(t('modules.archive.done', { name }));
    onClose();
  }

  return (
    <ConfirmationSheet
      title={t('modules.archive.title', { name })}
      message={t(`modules.archive.consequence.${collection}`)}
      confirmLabel={t('modules.archive.confirm')}
      status={submission}
      onConfirm={archiveRecord}
      onClose={onClose}
    >
      {warning !== undefined && <Banner tone="warning" message={warning} />}
    </ConfirmationSheet>
  );
}

/** The last element of an edit form: archives the record or, once it is archived, restores it. */
export function ArchiveControl({ warning, ...record }: ArchiveControlProps): ReactNode {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const isArchived = useRecord(record.collection, record.id, 'never').data?.isArchived;
  return (
    <>
      {isArchived ? (
        <RestoreButton {...record} />
      ) : (
        <Button
          variant="dangerText"
          icon="archive-outline"
          label={t(`modules.archive.action.${record.collection}`)}
          onPress={() => setIsConfirming(true)}
        />
      )}
      {isConfirming && (
        <ArchiveSheet {...record} warning={warning} onClose={() => setIsConfirming(false)} />
      )}
    </>
  );
}
