import type { CatalogueCollection } from '@cavalletto/domain/modules/types';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../contexts/ToastContext';
import { useCallable } from '../../hooks/common/useCallable';
import { Banner } from '../ui/Banner';
import { SubmitButton } from '../ui/SubmitButton';

export interface CatalogueRecordProps {
  collection: CatalogueCollection;
  id: string;
  name: string;
}

/** States that a record is archived, and restores it. */
export function RestoreButton({ collection, id, name }: CatalogueRecordProps): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const submission = useCallable('setArchived');

  async function restoreRecord(): Promise<void> {
    const result = await submission.submit({ collection, id, isArchived: false });
    if (result.ok) showToast(t('modules.archive.restored', { name }));
  }

  return (
    <>
      <Banner
        tone="warning"
        icon="archive-outline"
        title={t('modules.archive.bannerTitle')}
        message={t('modules.archive.bannerMessage')}
      />
      <SubmitButton
        status={submission}
        variant="tinted"
        icon="arrow-undo-outline"
        label={t('modules.archive.restore')}
        onPress={restoreRecord}
      />
    </>
  );
}
