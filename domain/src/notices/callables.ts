import * as z from 'zod';
import type { CallableContract } from '../common/contract';
import { MAX_NOTICE_BODY_LENGTH } from '../common/limits';
import { mapLocales } from '../common/locale';
import { idSchema, nameSchema } from '../common/schemas';
import { createFieldIssue } from '../common/validation';
import type { Role } from '../people/types';
import { AUDIENCE_YEARS } from './audience';
import { noticeMessages } from './messages';
import { NOTICE_CATEGORIES, type NoticeAudience } from './types';

export const AUTHOR_ROLES: Role[] = ['teacher', 'staff'];

const audienceShape = {
  audience: z.enum(['all', 'year', 'module']),
  audienceValue: idSchema.nullable(),
};

const audienceIssue = createFieldIssue(
  'audienceValue',
  mapLocales((locale) => noticeMessages[locale].audienceRequired),
);

function hasValidAudienceValue({ audience, audienceValue }: NoticeAudience): boolean {
  if (audience === 'all') return audienceValue === null;
  if (audience === 'year') return AUDIENCE_YEARS.some((year) => year === audienceValue);
  return audienceValue !== null;
}

export const noticeDraftSchema = z
  .object({
    /** The client generates it, so a retried request is not sent twice. */
    id: z.uuid(),
    ...audienceShape,
    category: z.enum(NOTICE_CATEGORIES),
    title: nameSchema,
    body: z.string().trim().min(1).max(MAX_NOTICE_BODY_LENGTH),
  })
  .refine(hasValidAudienceValue, audienceIssue);

export type NoticeDraft = z.output<typeof noticeDraftSchema>;

export const noticeCallables = {
  countNoticeRecipients: {
    roles: AUTHOR_ROLES,
    input: z.object(audienceShape).refine(hasValidAudienceValue, audienceIssue),
    output: z.object({ recipientCount: z.number() }),
  },
  sendNotice: {
    roles: AUTHOR_ROLES,
    input: noticeDraftSchema,
    output: z.object({ noticeId: idSchema }),
  },
  withdrawNotice: {
    roles: AUTHOR_ROLES,
    input: z.object({ noticeId: idSchema }),
    output: z.object({ noticeId: idSchema }),
  },
} satisfies Record<string, CallableContract>;
