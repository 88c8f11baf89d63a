import { canAddressAudience } from '@cavalletto/domain/notices/audience';
import { noticeMessages } from '@cavalletto/domain/notices/messages';
import type { NoticeAudience } from '@cavalletto/domain/notices/types';
import type { Profile } from '@cavalletto/domain/people/types';
import { requireRecord } from '../common/records';
import { RefusalError } from '../common/RefusalError';

/** Refuses with `forbidden` for an audience that is not the author's, or with `not_found`. */
export async function assertCanAddress(author: Profile, target: NoticeAudience): Promise<void> {
  if (!canAddressAudience(author, target)) {
    throw new RefusalError(
      'forbidden',
      (locale) => noticeMessages[locale].ownModulesOnly,
      'audienceValue',
    );
  }
  if (target.audience === 'module' && target.audienceValue !== null) {
    await requireRecord('modules', target.audienceValue);
  }
}
