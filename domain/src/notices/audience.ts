import { range } from 'es-toolkit';
import { MAX_COURSE_YEAR } from '../common/limits';
import type { Profile } from '../people/types';
import { getAudienceKey } from './systemNotice';
import type { NoticeAudience, NoticeCategory } from './types';

/** Each `audienceValue` of the audience `year`. */
export const AUDIENCE_YEARS = range(1, MAX_COURSE_YEAR + 1).map(String);

/** Returns the sorted `audienceKey` of each audience that `profile` belongs to. */
export function listAudienceKeys({ id, role, year, moduleIds }: Profile): string[] {
  const audiences: NoticeAudience[] = [
    { audience: 'all', audienceValue: null },
    { audience: 'profile', audienceValue: id },
    ...moduleIds.map((moduleId) => ({ audience: 'module' as const, audienceValue: moduleId })),
  ];
  if (role === 'student' && year !== null) {
    audiences.push({ audience: 'year', audienceValue: String(year) });
  }
  return audiences.map(getAudienceKey).sort();
}

export function canAddressAudience(
  author: Profile,
  { audience, audienceValue }: NoticeAudience,
): boolean {
  if (author.role === 'staff') return true;
  return audience === 'module' && author.moduleIds.some((moduleId) => moduleId === audienceValue);
}

export function canUseCategory(author: Profile, category: NoticeCategory): boolean {
  return author.role === 'staff' || category === 'course';
}
