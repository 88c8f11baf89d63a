import type { CallableRequest } from '@cavalletto/domain/callables';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../contexts/ServicesContext';
import { callFunction } from '../../services/firebase/callFunction';

/** States how many people `target` reaches. Undefined offline, and while `target` is incomplete. */
export function useRecipientCountText(
  target: CallableRequest<'countNoticeRecipients'>,
): string | undefined {
  const { t } = useTranslation();
  const { backend } = useServices();
  const isComplete = target.audience === 'all' || target.audienceValue !== null;
  const {
    data: result,
    isError,
    isPaused,
  } = useQuery({
    queryKey: ['countNoticeRecipients', target],
    queryFn: () => callFunction(backend, 'countNoticeRecipients', target),
    enabled: isComplete,
    gcTime: 0,
  });

  if (result?.ok) return t('notices.composer.recipientCount', { count: result.recipientCount });
  if (result) return result.message;
  if (!isComplete || isPaused) return undefined;
  return t(isError ? 'notices.composer.countFailed' : 'notices.composer.counting');
}
