import * as z from 'zod';
import { buildDeepLink } from '../common/deepLinks';
import type { Profile } from '../people/types';
import { getNoticeText } from './systemNotice';
import {
  type ExamEvent,
  type Notice,
  NOTICE_CATEGORIES,
  type NoticeCategory,
  type PushCategory,
} from './types';

// A payload is at most 4,096 bytes, and JSON needs up to 6 bytes for one character.
const MAX_TITLE_LENGTH = 120;
const MAX_BODY_LENGTH = 400;

export const examEventSchema: z.ZodType<ExamEvent> = z.object({
  uid: z.string(),
  sequence: z.number(),
  isCancelled: z.boolean(),
  moduleTitle: z.string(),
  roomName: z.string(),
  startsAt: z.number(),
  bookingClosesAt: z.number(),
});

/** The part of a push that the app reads and the operating system does not display. */
export const pushPayloadSchema = z.object({
  category: z.enum([...NOTICE_CATEGORIES, 'booking']),
  data: z.object({
    profileId: z.string(),
    deepLink: z.string(),
    examEvent: examEventSchema.nullable(),
  }),
});

export type PushPayload = z.output<typeof pushPayloadSchema>;

/** `title` and `body` are null in a data-only push, which wakes the app and displays nothing. */
export interface PushMessage extends PushPayload {
  title: string | null;
  body: string | null;
}

/** `unregistered` means that the token will never be valid again. */
export type PushResult = 'sent' | 'unregistered';

/** Handles a push that arrives in the foreground, and returns whether to display it. */
export type PushHandler = (message: PushMessage) => boolean;

/** The app implements `registerDevice` and `onReceive`; the functions implement `send`. */
export interface PushGateway {
  /** Returns the device's push token. */
  registerDevice: (profileId: string) => Promise<string>;
  /** Rejects when delivery fails for any reason other than an unregistered token. */
  send: (token: string, message: PushMessage) => Promise<PushResult>;
  /** Returns the unsubscriber. */
  onReceive: (handler: PushHandler) => () => void;
}

export type PushSender = Pick<PushGateway, 'send'>;

export function isMuted(category: PushCategory, mutedCategories: NoticeCategory[]): boolean {
  return category !== 'booking' && mutedCategories.includes(category);
}

function truncateText(text: string, maxLength: number): string {
  const characters = [...text];
  return characters.length > maxLength ? `${characters.slice(0, maxLength - 1).join('')}…` : text;
}

/** Returns the pushes that `notice` sends to `recipient`: none to its author or when muted. */
export function buildPushMessages(notice: Notice, recipient: Profile): PushMessage[] {
  const { pushCategory: category, examEvent } = notice;
  if (recipient.id === notice.authorId || isMuted(category, recipient.mutedCategories)) return [];

  const { title, body } = getNoticeText(notice, recipient.locale);
  const data = {
    profileId: recipient.id,
    deepLink: notice.deepLink ?? buildDeepLink('NoticeDetail', notice.id),
  };
  const visibleMessage = {
    title: truncateText(title, MAX_TITLE_LENGTH),
    body: truncateText(body, MAX_BODY_LENGTH),
    category,
    data: { ...data, examEvent: null },
  };
  if (!examEvent || recipient.role !== 'student') return [visibleMessage];

  // Only a data-only push runs the background task that reschedules the student's reminder.
  return [visibleMessage, { title: null, body: null, category, data: { ...data, examEvent } }];
}
