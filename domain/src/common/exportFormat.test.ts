import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import { formatCsv, formatFileName } from './exportFormat';

describe('formatCsv', () => {
  it('writes a byte order mark, semicolons and CRLF', () => {
    const rows = [
      ['Nome', 'Voto'],
      ['Niccolò', 28],
    ];

    expect(formatCsv(rows)).toBe('\uFEFFNome;Voto\r\nNiccolò;28');
  });

  it('writes null as an empty cell', () => {
    expect(formatCsv([['a', null, 'b']])).toBe('\uFEFFa;;b');
  });

  it.each([
    ['Rossi; Mario', '"Rossi; Mario"'],
    ['Mario "Pino" Rossi', '"Mario ""Pino"" Rossi"'],
    ['Mario\nRossi', '"Mario\nRossi"'],
  ])('quotes %j', (text, expectedCell) => {
    expect(formatCsv([[text]])).toBe(`\uFEFF${expectedCell}`);
  });

  it.each(['=1+1', '+39', '-2+3', '@SUM(A1)', ' =1+1', '\t=1+1', '=1+1\nRossi'])(
    'keeps %j from starting a formula',
    (text) => {
      expect(Papa.parse(formatCsv([[text]]), { delimiter: ';' }).data).toEqual([[`'${text}`]]);
    },
  );

  it.each(['024117', '202400000117'])('keeps every digit of the text %s', (text) => {
    expect(formatCsv([[text]])).toBe(`\uFEFF"=""${text}"""`);
  });
});

describe('formatFileName', () => {
  it.each([
    ['Appello Pittura 2', 'appello-pittura-2.pdf'],
    ['Modalità: 2026/27', 'modalita-2026-27.pdf'],
    ['../Storia dell’arte', 'storia-dell-arte.pdf'],
  ])('turns %j into %s', (title, expectedName) => {
    expect(formatFileName(title, 'pdf')).toBe(expectedName);
  });

  it('limits the name to 80 characters before the extension', () => {
    expect(formatFileName('a'.repeat(200), 'csv')).toMatch(/^a{80}\.csv$/);
  });
});
