import { buildPushMessages, type PushSender } from '@cavalletto/domain/notices/push';
import type { ExamEvent, Notice } from '@cavalletto/domain/notices/types';
import type { Profile } from '@cavalletto/domain/people/types';
import { delay } from 'es-toolkit';
import { logger } from 'firebase-functions/logger';
import { findRecord } from '../common/records';
import { clearPushToken } from '../settings/clearPushToken';
import { deliverOnce } from './deliverOnce';
import { buildExamEmail } from './examEmail';
import { listUnaffectedStudentIds } from './listUnaffectedStudentIds';
import type { Mailer } from './smtpMailer';

const MAX_EMAIL_ATTEMPT_COUNT = 2;
const EMAIL_RETRY_DELAY_MS = 1000;

export interface DeliveryServices {
  pushGateway: PushSender;
  mailer: Mailer;
}

/** Never rejects: a failure is logged, and stops no other recipient. */
async function sendPushes(
  pushGateway: PushSender,
  notice: Notice,
  recipient: Profile,
): Promise<void> {
  const { id: profileId, pushToken } = recipient;
  if (!pushToken) return;
  for (const message of buildPushMessages(notice, recipient)) {
    try {
      const result = await pushGateway.send(pushToken, message);
      if (result === 'unregistered') return await clearPushToken(pushToken);
    } catch (error) {
      logger.error('Push failed', { noticeId: notice.id, profileId, reason: String(error) });
    }
  }
}

/** A failure is logged and retried once. */
async function sendEmail(
  mailer: Mailer,
  notice: Notice,
  exam: ExamEvent,
  recipient: Profile,
): Promise<void> {
  const email = buildExamEmail({ notice, exam, recipient, sender: mailer.sender });
  for (let attempt = 1; attempt <= MAX_EMAIL_ATTEMPT_COUNT; attempt++) {
    if (attempt > 1) await delay(EMAIL_RETRY_DELAY_MS);
    try {
      return await mailer.sendEmail(email);
    } catch (error) {
      logger.error('Email failed', {
        noticeId: notice.id,
        profileId: recipient.id,
        attempt,
        reason: String(error),
      });
    }
  }
}

async function pushNotice(pushGateway: PushSender, notice: Notice): Promise<void> {
  const unaffectedIds = new Set(await listUnaffectedStudentIds(notice));
  await deliverOnce(notice, 'push', async (recipient) => {
    if (!unaffectedIds.has(recipient.id)) await sendPushes(pushGateway, notice, recipient);
  });
}

async function emailNotice(mailer: Mailer, notice: Notice): Promise<void> {
  const { examEvent } = notice;
  if (!examEvent) return;
  await deliverOnce(notice, 'email', (recipient) =>
    sendEmail(mailer, notice, examEvent, recipient),
  );
}

/** Pushes a new notice to its audience and, when it has an `examEvent`, emails it as well. */
export async function deliverNotice(
  { pushGateway, mailer }: DeliveryServices,
  noticeId: string,
): Promise<void> {
  // The author can withdraw the notice before its event arrives.
  const notice = await findRecord('notices', noticeId);
  if (!notice) return;

  const deliveries = [pushNotice(pushGateway, notice), emailNotice(mailer, notice)];
  // A function gets no CPU once it has rejected, so both channels finish before either throws.
  await Promise.allSettled(deliveries);
  await Promise.all(deliveries);
}
