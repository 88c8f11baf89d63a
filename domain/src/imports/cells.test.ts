import { describe, expect, it } from 'vitest';
import { toDateKey } from '../common/time';
import { cellSchemas, splitModuleCodes } from './cells';

describe('year', () => {
  it.each(['2', '02', '2°', '2º', 'II', 'ii°', '2° anno', 'Secondo', 'Year 2', '2,0'])(
    'reads %s as 2',
    (text) => {
      expect(cellSchemas.year.parse(text)).toBe(2);
    },
  );

  it.each(['2,5', '1-2', 'fuori corso'])('rejects %s', (text) => {
    expect(cellSchemas.year.safeParse(text).success).toBe(false);
  });
});

describe('grade', () => {
  it.each([
    ['28', 28],
    ['28/30', 28],
    ['28 / 30', 28],
    ['30/30', 30],
    ['30L', 31],
    ['30 e lode', 31],
    ['30/30 E LODE', 31],
    ['idoneo', null],
    ['Idoneità', null],
  ])('reads %s as %s', (text, expected) => {
    expect(cellSchemas.grade.parse(text)).toBe(expected);
  });

  it.each(['17', '31', '27,5', '28/110', '28L', 'non idoneo', 'assente'])('rejects %s', (text) => {
    expect(cellSchemas.grade.safeParse(text).success).toBe(false);
  });
});

describe('date', () => {
  it.each([
    '05/06/2025',
    '5/6/2025',
    '05-06-2025',
    '05.06.2025',
    '5/6/25',
    '2025-06-05',
    '2025/06/05',
    '20250605',
    '05/06/2025 09:30',
    '2025-06-05T09:30:00',
    '2025-06-04T22:00:00Z',
    '5 giugno 2025',
    '05-giu-25',
    'Jun 5, 2025',
  ])('reads %s as 5 June 2025', (text) => {
    expect(toDateKey(cellSchemas.date.parse(text))).toBe('2025-06-05');
  });

  it.each(['31/02/2025', '06/25/2025', '05/06', '45813', '05/06/0205', 'giugno 2025'])(
    'rejects %s',
    (text) => {
      expect(cellSchemas.date.safeParse(text).success).toBe(false);
    },
  );
});

describe('academic year', () => {
  it.each(['2026/27', '2026/2027', '2026-27', 'A.A. 2026/27'])('reads %s as 2026', (text) => {
    expect(cellSchemas.academicYear.parse(text)).toBe(2026);
  });

  it.each(['2026', '2026/28'])('rejects %s', (text) => {
    expect(cellSchemas.academicYear.safeParse(text).success).toBe(false);
  });
});

it.each(['24.117', '24117,00', '2,41E+11', '#RIF!'])('rejects the student number %s', (text) => {
  expect(cellSchemas.studentNumber.safeParse(text).success).toBe(false);
});

it('rejects the integer 1.000, whose separator is ambiguous', () => {
  expect(cellSchemas.integer.safeParse('1.000').success).toBe(false);
});

it.each(['PIT2 TEC2', 'pit2, tec2', 'PIT2;TEC2'])('splits the codes %s', (text) => {
  expect(splitModuleCodes(text)).toEqual(['PIT2', 'TEC2']);
});
