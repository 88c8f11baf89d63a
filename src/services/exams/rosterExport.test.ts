import type { Roster } from '@cavalletto/domain/exams/roster';
import type { Booking } from '@cavalletto/domain/exams/types';
import {
  buildTestBooking,
  buildTestExamSession,
  buildTestModule,
  buildTestProfile,
  buildTestRoom,
} from '../../../tests/support/builders';
import { formatRosterCsv } from './rosterCsv';
import { formatRosterHtml } from './rosterHtml';

function buildRoster(fullName: string, bookingFields: Partial<Booking> = {}): Roster {
  const startsAt = Date.parse('2027-02-09T09:30+01:00');
  return {
    session: buildTestExamSession({ startsAt }),
    availability: {
      id: 'session',
      startsAt,
      takenSeatNumbers: [1],
      activeBookingCount: 1,
      waitlistEntryIds: [],
    },
    module: buildTestModule(),
    room: buildTestRoom(),
    teacherName: 'Elena Conti',
    entries: [
      {
        student: buildTestProfile({ fullName, studentNumber: '124158' }),
        booking: buildTestBooking(bookingFields),
      },
    ],
    waitingStudents: [],
  };
}

describe('formatRosterCsv', () => {
  it.each([
    [{ status: 'booked' }, ';'],
    [{ status: 'absent' }, 'Assente;'],
    [{ status: 'attended', outcome: 'failed' }, 'Respinto;'],
    [{ status: 'attended', outcome: 'passed' }, 'Superato;'],
    [{ status: 'attended', outcome: 'passed', grade: 28 }, 'Superato;28'],
    [{ status: 'attended', outcome: 'passed', grade: 31 }, 'Superato;30 e lode'],
  ] as const)('writes the booking %j as "%s"', (bookingFields, expectedCells) => {
    expect(formatRosterCsv(buildRoster('Giulia Ferri', bookingFields), 'it').split('\r\n')).toEqual(
      [
        '\uFEFFCodice;Corso;Data;Matricola;Nome e cognome;Esito;Voto',
        `PIT2;Pittura 2;2027-02-09;124158;Giulia Ferri;${expectedCells}`,
      ],
    );
  });

  it('keeps the name =1+1 as text', () => {
    expect(formatRosterCsv(buildRoster('=1+1'), 'it')).toContain(";'=1+1;");
  });
});

describe('formatRosterHtml', () => {
  it('prints a recorded grade', () => {
    const roster = buildRoster('Giulia Ferri', {
      status: 'attended',
      outcome: 'passed',
      grade: 28,
    });

    expect(formatRosterHtml(roster, 'Accademia', 'it')).toContain('>28/30</td>');
  });

  it('keeps markup in every name as text', () => {
    const name = '<b>Rossi</b>';
    const roster = {
      ...buildRoster(name),
      module: buildTestModule({ title: name, code: name }),
      room: buildTestRoom({ name }),
      teacherName: name,
    };

    const html = formatRosterHtml(roster, name, 'it');

    expect(html).toContain('&lt;b&gt;Rossi&lt;/b&gt;</td>');
    expect(html).not.toContain('<b>');
  });
});
