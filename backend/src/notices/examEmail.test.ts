import { describe, expect, it } from 'vitest';
import { buildTestNotice, buildTestProfile } from '../../../tests/support/builders';
import { buildTestExamEvent } from '../../../tests/support/deliveryBuilders';
import { startTestMailServer } from '../../../tests/support/startTestMailServer';
import { buildExamEmail } from './examEmail';

function buildEmail(sender, { notice = {}, exam = {}, recipient = {} } = {}) {
  return buildExamEmail({
    notice: buildTestNotice({ createdAt: Date.parse('2027-01-12T09:00Z'), ...notice }),
    exam: buildTestExamEvent(exam),
    recipient: buildTestProfile({ email: 'giulia@accademia.example', ...recipient }),
    sender,
  });
}

/** Sends the email through SMTP, and returns it as the server parsed it. */
async function receiveEmail(fields = {}) {
  const { mailer, mailServer } = await startTestMailServer();
  await mailer.sendEmail(buildEmail(mailer.sender, fields));
  const [email] = mailServer.sentEmails;
  const unfoldedCalendar = email.calendar.replace(/\r?\n /g, '');
  return { ...email, calendarLines: unfoldedCalendar.split(/\r?\n/) };
}

it.each([
  [
    'en',
    'When: Tuesday 9 February 2027, 09:30\nWhere: Aula Magna\nCancel until: Tuesday 2 February 2027, 23:59',
  ],
  [
    'it',
    'Quando: martedì 9 febbraio 2027, 09:30\nDove: Aula Magna\nAnnullabile fino a: martedì 2 febbraio 2027, 23:59',
  ],
])('states the facts in the plain-text part for locale %s', async (locale, expectedText) => {
  expect((await receiveEmail({ recipient: { locale } })).text).toContain(expectedText);
});

it.each([
  ['for a teacher', { recipient: { role: 'teacher' } }],
  ['of a cancelled booking', { exam: { isCancelled: true } }],
  ['once it has passed', { notice: { createdAt: Date.parse('2027-02-05T09:00Z') } }],
])('omits the cancellation deadline %s', async (_case, fields) => {
  expect((await receiveEmail(fields)).text).not.toContain('Cancel until');
});

it('rejects when the SMTP server does not answer within timeoutMs', async () => {
  const { mailer, mailServer } = await startTestMailServer({ timeoutMs: 300 });
  mailServer.faults = { delayMs: 30_000 };

  await expect(mailer.sendEmail(buildEmail(mailer.sender))).rejects.toThrow('ETIMEDOUT');
});

describe('calendar event', () => {
  it.each([
    [{ sequence: 0 }, ['METHOD:REQUEST', 'SEQUENCE:0', 'STATUS:CONFIRMED']],
    [{ sequence: 1 }, ['METHOD:REQUEST', 'SEQUENCE:1', 'STATUS:CONFIRMED']],
    [{ sequence: 2, isCancelled: true }, ['METHOD:CANCEL', 'SEQUENCE:2', 'STATUS:CANCELLED']],
  ])("keeps the booking's UID for the exam %j", async (exam, expectedLines) => {
    const { calendarLines } = await receiveEmail({ exam });

    expect(calendarLines).toEqual(
      expect.arrayContaining(['UID:booking@cavalletto', ...expectedLines]),
    );
  });

  it('has the module, the room and the start in UTC', async () => {
    expect((await receiveEmail()).calendarLines).toEqual(
      expect.arrayContaining([
        'SUMMARY:Exam: Pittura 2',
        'LOCATION:Aula Magna',
        'DTSTART:20270209T083000Z',
      ]),
    );
  });
});

describe('names stay text', () => {
  function receiveEmailWithName(name: string) {
    return receiveEmail({
      notice: { title: name, body: name },
      exam: { moduleTitle: name, roomName: name },
      recipient: { fullName: name },
    });
  }

  it('escapes markup in the HTML part', async () => {
    const { html } = await receiveEmailWithName('<b>Rossi</b>');

    expect(html).toContain('Dear &lt;b&gt;Rossi&lt;/b&gt;,');
    expect(html).not.toContain('<b>');
  });

  it('keeps markup literal in the subject', async () => {
    expect((await receiveEmailWithName('<b>Rossi</b>')).subject).toBe('<b>Rossi</b>');
  });

  it('adds no header for a line break', async () => {
    const { headerNames, subject } = await receiveEmailWithName('Rossi\r\nX-Extra: 1');

    expect(headerNames).not.toContain('x-extra');
    expect(subject).toBe('Rossi X-Extra: 1');
  });

  it.each(['Rossi\nBcc: other@accademia.example', 'Rossi" <other@accademia.example>, "Anna'])(
    'adds no recipient for the name %j',
    async (name) => {
      expect((await receiveEmailWithName(name)).recipients).toEqual(['giulia@accademia.example']);
    },
  );

  it('adds no calendar property for a line break', async () => {
    const { calendarLines } = await receiveEmailWithName('Rossi\r\nSTATUS:CANCELLED');

    expect(calendarLines.filter((line) => line.startsWith('STATUS'))).toEqual(['STATUS:CONFIRMED']);
  });

  it('escapes separators and quotes in the calendar event', async () => {
    const { calendarLines } = await receiveEmailWithName('Rossi, "Anna"; Bianchi');

    expect(calendarLines).toContain('LOCATION:Rossi\\, "Anna"\\; Bianchi');
    expect(calendarLines).toContainEqual(expect.stringContaining(`CN="Rossi, 'Anna'; Bianchi"`));
  });
});
