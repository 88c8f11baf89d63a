import type { NoticeDraft } from './callables';
import { getAudienceKey } from './systemNotice';
import type { Notice } from './types';

export function buildAuthoredNotice(draft: NoticeDraft, authorId: string, now: number): Notice {
  return {
    ...draft,
    authorId,
    audienceKey: getAudienceKey(draft),
    pushCategory: draft.category,
    translations: null,
    deepLink: null,
    examEvent: null,
    createdAt: now,
  };
}
