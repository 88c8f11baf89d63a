// Mail clients ignore style sheets and flexbox, so the layout uses tables and inline styles.
import type { Locale } from '@cavalletto/domain/common/locale';
import type { NoticeText } from '@cavalletto/domain/notices/types';
import { escape } from 'es-toolkit';

const SERIF = 'font-family:Fraunces,Georgia,serif;font-weight:600';
const SANS_SERIF = 'font-family:Inter,-apple-system,Roboto,Helvetica,Arial,sans-serif';
const OVERLINE =
  'font-size:11px;line-height:16px;font-weight:700;letter-spacing:1px;text-transform:uppercase';
const CAPTION = 'font-size:13px;line-height:19px;color:#5A5F78';
const LAYOUT_TABLE = 'role="presentation" cellpadding="0" cellspacing="0" width="100%"';

interface Fact {
  label: string;
  value: string;
}

/** Every string is plain text. `renderEmailHtml` escapes it. */
export interface EmailContent extends NoticeText {
  locale: Locale;
  academyName: string;
  greeting: string;
  moduleTitle: string;
  dayOfMonth: string;
  month: string;
  isCancelled: boolean;
  facts: Fact[];
  calendarNote: string;
  footer: string;
}

function renderFact({ label, value }: Fact, isCancelled: boolean): string {
  const decoration = isCancelled ? 'line-through' : 'none';
  return `
<div style="padding-top:16px;color:#5A5F78;${OVERLINE}">${escape(label)}</div>
<div style="font-size:16px;font-weight:700;text-decoration:${decoration}">${escape(value)}</div>`;
}

function renderTicket(content: EmailContent): string {
  const tileColors = content.isCancelled
    ? 'background:#FCE8E5;color:#B3261E'
    : 'background:#E7E9FA;color:#2C3AA8';
  return `
<div style="margin:20px 0;padding:20px;border:1px solid #E6E2D9;border-radius:18px">
  <table ${LAYOUT_TABLE}><tr>
    <td width="58" valign="top"><div style="width:58px;padding:9px 0;border-radius:14px;text-align:center;${tileColors}">
      <div style="font-size:22px;line-height:26px;${SERIF}">${escape(content.dayOfMonth)}</div>
      <div style="${OVERLINE}">${escape(content.month)}</div>
    </div></td>
    <td style="padding-left:14px;font-size:22px;line-height:28px;${SERIF}">${escape(content.moduleTitle)}</td>
  </tr></table>
  ${content.facts.map((fact) => renderFact(fact, content.isCancelled)).join('')}
</div>`;
}

export function renderEmailHtml(content: EmailContent): string {
  return `<!doctype html>
<html lang="${content.locale}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width,initial-scale=1">
  <title>${escape(content.title)}</title>
</head>
<body style="margin:0;padding:20px 12px;background:#F6F4EF">
  <table ${LAYOUT_TABLE} align="center" style="max-width:520px;word-break:break-word;color:#1B1E33;font-size:15px;line-height:22px;${SANS_SERIF}">
    <tr><td style="padding:28px 24px;border-radius:22px 22px 0 0;border-bottom:4px solid #F4B942;background-color:#222C88;background-image:linear-gradient(135deg,#161D5E,#3242B8)">
      <div style="color:#D3D8FA;${OVERLINE}">${escape(content.academyName)}</div>
      <h1 style="margin:6px 0 0;color:#FFFFFF;font-size:26px;line-height:32px;${SERIF}">${escape(content.title)}</h1>
    </td></tr>
    <tr><td style="padding:24px;border-radius:0 0 22px 22px;background:#FFFFFF">
      <p style="margin:0 0 8px;font-weight:600">${escape(content.greeting)}</p>
      <p style="margin:0">${escape(content.body)}</p>
      ${renderTicket(content)}
      <p style="margin:0;${CAPTION}">${escape(content.calendarNote)}</p>
    </td></tr>
    <tr><td align="center" style="padding:16px 24px;${CAPTION}">${escape(content.footer)}</td></tr>
  </table>
</body>
</html>`;
}

export function renderEmailText(content: EmailContent): string {
  const factLines = content.facts.map(({ label, value }) => `${label}: ${value}`);
  return [
    content.greeting,
    `${content.title}\n${content.body}`,
    factLines.join('\n'),
    content.calendarNote,
    `${content.academyName}\n${content.footer}`,
  ].join('\n\n');
}
