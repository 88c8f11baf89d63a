import type { NoticeAudience } from '@cavalletto/domain/notices/types';
import { useTranslation } from 'react-i18next';
import { useRecord } from '../common/useRecords';

/** Returns "Everyone", "Year 2", "Only you" or a module's title, which is undefined until it loads. */
export function useAudienceLabel({ audience, audienceValue }: NoticeAudience): string | undefined {
  const { t } = useTranslation();
  const moduleId = audience === 'module' ? audienceValue : null;
  const module = useRecord('modules', moduleId ?? undefined);

  if (audience === 'module') return module.data?.title;
  if (audience === 'year') return t('common.year', { year: audienceValue });
  return t(`notices.audiences.${audience}`);
}
