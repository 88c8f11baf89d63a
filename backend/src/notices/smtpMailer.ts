import { createTransport } from 'nodemailer';
import * as z from 'zod';

/** nodemailer's default socket timeout, 10 minutes, exceeds the timeout of the function. */
const DEFAULT_TIMEOUT_MS = 30_000;

const smtpErrorSchema = z.object({ code: z.string(), responseCode: z.number() }).partial();

export interface Mailbox {
  name: string;
  address: string;
}

export interface Email {
  messageId: string;
  to: Mailbox;
  subject: string;
  text: string;
  html: string;
  icalEvent: { method: string; filename: string; content: string };
}

export interface Mailer {
  sender: Mailbox;
  sendEmail: (email: Email) => Promise<void>;
}

export interface SmtpSettings {
  /** For example `smtps://user:password@mail.example:465`. */
  url: string;
  sender: Mailbox;
  timeoutMs?: number;
}

/** Keeps only the codes, because a server's reply can quote the message and errors are logged. */
function throwRedactedError(error: unknown): never {
  const codes = smtpErrorSchema.safeParse(error).data;
  throw new Error(`SMTP delivery failed: ${JSON.stringify(codes)}`);
}

export function createSmtpMailer({
  url,
  sender,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: SmtpSettings): Mailer {
  const transport = createTransport({
    url,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
  });
  return {
    sender,
    async sendEmail(email) {
      await transport
        .sendMail({ ...email, from: sender, headers: { 'Auto-Submitted': 'auto-generated' } })
        .catch(throwRedactedError);
    },
  };
}
