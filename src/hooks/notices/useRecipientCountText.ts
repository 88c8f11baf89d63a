import type { CallableRequest } from '@cavalletto/domain/callables';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../contexts/ServicesContext';
import { callFunction } from '../../services/firebase/callFunction';

/** Returns the sentence that states how many people `target` reaches, or undefined when offline. */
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

  if (!isComplete) return t('notices.composer.chooseAudience');
  if (result?.ok) return t('notices.composer.recipientCount', { count: result.recipientCount });
  if (result) return result.message;
  if (isPaused) return undefined;
  return t(isError ? 'notices.composer.countFailed' : 'notices.composer.counting');
}
