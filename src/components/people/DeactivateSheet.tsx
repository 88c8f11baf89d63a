import { MAX_BATCH_PROFILE_COUNT } from '@cavalletto/domain/people/callables';
import type { Profile, Role } from '@cavalletto/domain/people/types';
import { chunk } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../contexts/ToastContext';
import { useBatchedCallable } from '../../hooks/people/useBatchedCallable';
import { AppText } from '../ui/AppText';
import { ConfirmationSheet } from '../ui/ConfirmationSheet';

interface DeactivateSheetProps {
  profiles: Profile[];
  /** The role of all of `profiles`, which decides the consequence that the sheet names. */
  role: Role;
  onDone: () => void;
  onClose: () => void;
}

export function DeactivateSheet({
  profiles,
  role,
  onDone,
  onClose,
}: DeactivateSheetProps): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const count = profiles.length;
  const submission = useBatchedCallable('deactivateProfiles', (ids: string[]) =>
    chunk(ids, MAX_BATCH_PROFILE_COUNT).map((profileIds) => ({ profileIds })),
  );

  async function deactivateProfiles(): Promise<void> {
    const result = await submission.submit(profiles.map(({ id }) => id));
    if (!result.ok) return;
    showToast(t('people.deactivate.done', { count }));
    onDone();
  }

  return (
    <ConfirmationSheet
      title={t('people.deactivate.title', { count, name: profiles[0]?.fullName })}
      message={t(`people.deactivate.${role}`, { count })}
      confirmLabel={submission.progressText ?? t('people.deactivate.confirm', { count })}
      status={submission}
      onConfirm={deactivateProfiles}
      onClose={onClose}
    >
      {count > 1 && (
        <AppText variant="bodyStrong" numberOfLines={3}>
          {profiles.map(({ fullName }) => fullName).join(', ')}
        </AppText>
      )}
    </ConfirmationSheet>
  );
}
