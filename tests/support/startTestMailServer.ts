import { onTestFinished } from 'vitest';
import { createSmtpMailer, type SmtpSettings } from '../../backend/src/notices/smtpMailer';
import { MailServer } from '../../dev/server/MailServer';

/** Starts an SMTP server for the current test, with the production mailer addressed to it. */
export async function startTestMailServer(settings: Partial<SmtpSettings> = {}) {
  const mailServer = new MailServer();
  const port = await mailServer.start(0);
  onTestFinished(() => mailServer.stop());
  const mailer = createSmtpMailer({
    url: `smtp://127.0.0.1:${port}`,
    sender: { name: 'Accademia di Belle Arti', address: 'esami@accademia.example' },
    ...settings,
  });
  return { mailServer, mailer };
}
