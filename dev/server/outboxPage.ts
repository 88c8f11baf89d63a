import { formatDate } from '@cavalletto/domain/common/formatDate';
import { escape } from 'es-toolkit';
import type { SentPush } from './FakePushGateway';
import type { SentEmail } from './MailServer';

const MAX_ITEM_COUNT = 100;

const STYLES = `
  body { margin: 0; background: #F6F4EF; color: #1B1E33; font: 15px/21px system-ui, sans-serif }
  header { padding: 24px; background: #222C88; color: #D3D8FA }
  h1 { margin: 0 0 4px; color: #FFFFFF; font: 600 30px/36px Georgia, serif }
  main { display: flex; flex-wrap: wrap; gap: 24px; padding: 0 24px 24px }
  section { flex: 1 1 320px; min-width: 0 }
  article { margin-bottom: 12px; padding: 16px; border-radius: 18px; background: #FFFFFF }
  small { display: block; color: #5A5F78 }
  summary { margin: 8px 0; cursor: pointer }
  pre { white-space: pre-wrap }
  iframe { width: 100%; height: 720px; border: 0; border-radius: 14px }`;

function renderCaption(sentAt: number, recipient: string): string {
  return `<small>${formatDate(sentAt, 'shortDateTime', 'en')} · to ${escape(recipient)}</small>`;
}

function renderEmail(email: SentEmail, index: number): string {
  return `<article>
    ${renderCaption(email.sentAt, email.recipients.join(', '))}
    <strong>${escape(email.subject)}</strong>
    <details ${index === 0 ? 'open' : ''}>
      <summary>HTML</summary>
      <iframe sandbox title="${escape(email.subject)}" srcdoc="${escape(email.html)}"></iframe>
    </details>
    <details><summary>Plain text</summary><pre>${escape(email.text)}</pre></details>
    <details><summary>Calendar event</summary><pre>${escape(email.calendar)}</pre></details>
  </article>`;
}

function renderPush({ title, body, category, data, sentAt }: SentPush): string {
  return `<article>
    ${renderCaption(sentAt, `profile ${data.profileId}`)}
    <strong>${escape(title ?? 'Data only')}</strong>
    <div>${escape(body ?? 'Updates the exam reminder in the background.')}</div>
    <small>${escape(`${category} · ${data.deepLink}`)}</small>
  </article>`;
}

function renderSection<Item>(
  title: string,
  items: Item[],
  renderItem: (item: Item, index: number) => string,
): string {
  const content = items.slice(-MAX_ITEM_COUNT).reverse().map(renderItem).join('');
  return `<section><h2>${title}</h2>${content || 'None yet. Book an exam, then reload.'}</section>`;
}

export function renderOutboxPage(emails: SentEmail[], pushes: SentPush[]): string {
  return `<!doctype html>
<html lang="en">
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width,initial-scale=1">
  <title>Cavalletto outbox</title>
  <style>${STYLES}</style>
  <header><h1>Outbox</h1>What the local backend has sent, newest first. Nothing leaves this machine.</header>
  <main>
    ${renderSection('Emails', emails, renderEmail)}
    ${renderSection('Pushes', pushes, renderPush)}
  </main>
</html>`;
}
