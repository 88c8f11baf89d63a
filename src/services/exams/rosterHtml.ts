import { formatDate } from '@cavalletto/domain/common/formatDate';
import type { Locale } from '@cavalletto/domain/common/locale';
import { getExamResult } from '@cavalletto/domain/exams/outcome';
import type { Roster, RosterEntry } from '@cavalletto/domain/exams/roster';
import { escape } from 'es-toolkit';
import { lightColors as colors } from '../../constants/theme';
import { translators } from '../../locales/translators';
import { formatResult } from './formatResult';

const COLUMNS = ['name', 'studentNumber', 'outcome', 'signature'] as const;

// Borders carry the colour, because printing omits backgrounds by default.
const STYLES = `
  @page { size: A4; margin: 40pt; @bottom-right { content: counter(page) ' / ' counter(pages); font: 7.5pt sans-serif; } }
  * { box-sizing: border-box; margin: 0; }
  body { background: ${colors.surface}; color: ${colors.text}; font: 10pt/1.35 system-ui, Helvetica, sans-serif; overflow-wrap: anywhere; }
  header { display: flex; justify-content: space-between; gap: 16pt; padding-bottom: 8pt; border-bottom: 2pt solid ${colors.accent}; }
  header, dt, th, .label { color: ${colors.textSecondary}; font-size: 7.5pt; font-weight: 700; letter-spacing: 0.8pt; text-transform: uppercase; }
  h1 { margin-top: 18pt; color: ${colors.headerStart}; font: 600 25pt/1.15 Georgia, serif; }
  .subtitle { margin-top: 3pt; color: ${colors.textSecondary}; }
  dl { display: flex; justify-content: space-between; gap: 16pt; margin: 16pt 0 12pt; padding: 10pt 14pt; border: 0.75pt solid ${colors.controlTrack}; border-radius: 10pt; }
  dt { white-space: nowrap; }
  dd, td.name { font-weight: 600; }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; }
  tr, footer { break-inside: avoid; }
  th, td { padding: 6pt; text-align: left; }
  th { border-bottom: 1.25pt solid ${colors.headerStart}; }
  th.index { width: 34pt; }
  th.studentNumber, th.outcome { width: 80pt; white-space: nowrap; }
  th.signature { width: 160pt; }
  td { height: 29pt; border-bottom: 0.75pt solid ${colors.controlTrack}; font-variant-numeric: tabular-nums; }
  td.index { color: ${colors.textSecondary}; white-space: nowrap; }
  td.outcome, td.signature { border-left: 0.75pt solid ${colors.controlTrack}; }
  footer { display: flex; justify-content: space-between; padding-top: 48pt; }
  footer p { width: 40%; padding-top: 4pt; border-top: 0.75pt solid ${colors.text}; }
`;

function formatFacts({ session, room, teacherName, entries }: Roster, locale: Locale): string {
  const { t } = translators[locale];
  const date = formatDate(session.startsAt, 'fullDate', locale);
  const time = formatDate(session.startsAt, 'time', locale);
  return [
    { label: t('examManagement.columns.date'), value: `${date}, ${time}` },
    { label: t('common.fields.room'), value: room.name },
    { label: t('common.fields.teacher'), value: teacherName },
    { label: t('examManagement.export.booked'), value: String(entries.length) },
  ]
    .map(({ label, value }) => `<div><dt>${label}</dt><dd>${escape(value)}</dd></div>`)
    .join('');
}

function formatRow({ student, booking }: RosterEntry, index: number, locale: Locale): string {
  const result = getExamResult(booking);
  return `<tr>
    <td class="index">${index + 1}</td>
    <td class="name">${escape(student.fullName)}</td>
    <td>${escape(student.studentNumber ?? '')}</td>
    <td class="outcome">${result ? formatResult(result, locale) : ''}</td>
    <td class="signature"></td>
  </tr>`;
}

/** Returns the page that is printed to PDF and signed in the exam room. */
export function formatRosterHtml(roster: Roster, academyName: string, locale: Locale): string {
  const { t } = translators[locale];
  const { title, code, year, credits } = roster.module;
  const subtitle = [code, t('common.year', { year }), t('common.credits', { count: credits })];
  const headings = COLUMNS.map(
    (column) => `<th class="${column}">${t(`examManagement.columns.${column}`)}</th>`,
  );
  return `<!DOCTYPE html>
<html lang="${locale}">
  <head><meta charset="utf-8"><title>${escape(title)}</title><style>${STYLES}</style></head>
  <body>
    <header><p>${escape(academyName)}</p><p>${t('examManagement.export.documentTitle')}</p></header>
    <h1>${escape(title)}</h1>
    <p class="subtitle">${escape(subtitle.join(' · '))}</p>
    <dl>${formatFacts(roster, locale)}</dl>
    <table>
      <thead><tr><th class="index">#</th>${headings.join('')}</tr></thead>
      <tbody>${roster.entries.map((entry, index) => formatRow(entry, index, locale)).join('')}</tbody>
    </table>
    <footer>
      <p class="label">${t('examManagement.export.placeAndDate')}</p>
      <p class="label">${t('examManagement.export.teacherSignature')}</p>
    </footer>
  </body>
</html>`;
}
