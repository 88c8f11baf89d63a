import { type Locale, mapLocales } from '../common/locale';
import type { Notice, NoticeAudience, NoticeText } from './types';

type SystemNoticeFields = NoticeAudience &
  Pick<Notice, 'id' | 'category' | 'deepLink' | 'createdAt'> &
  Partial<Pick<Notice, 'pushCategory' | 'examEvent'>>;

export function getAudienceKey({ audience, audienceValue }: NoticeAudience): string {
  return audience === 'all' ? audience : `${audience}:${audienceValue}`;
}

export function getNoticeText(notice: Notice, locale: Locale): NoticeText {
  return notice.translations?.[locale] ?? { title: notice.title, body: notice.body };
}

export function buildSystemNotice(
  fields: SystemNoticeFields,
  createText: (locale: Locale) => NoticeText,
): Notice {
  const translations = mapLocales(createText);
  return {
    pushCategory: fields.category,
    examEvent: null,
    ...fields,
    ...translations.it,
    translations,
    authorId: null,
    audienceKey: getAudienceKey(fields),
  };
}
