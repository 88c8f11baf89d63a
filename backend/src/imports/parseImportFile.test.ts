import { LOCALES } from '@cavalletto/domain/common/locale';
import { FIELDS_BY_KIND, formatTemplate, IMPORT_KINDS } from '@cavalletto/domain/imports/columns';
import { range } from 'es-toolkit';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import { buildTestProfile } from '../../../tests/support/builders';
import { captureResult } from '../common/runCallable';
import { parseImportFile } from './parseImportFile';

const SHEET_PATH = 'xl/worksheets/sheet1.xml';
const context = { caller: buildTestProfile({ role: 'staff' }), now: 0 };

function parseFile(content, kind = 'people', fileName = 'import.csv') {
  const base64 = Buffer.from(content).toString('base64');
  return captureResult('en', () => parseImportFile(context, { kind, fileName, base64 }));
}

async function parseWorkbook(sheetData, kind = 'people') {
  return parseFile(await writeExcelFile(sheetData).toBuffer(), kind, 'import.XLSX');
}

async function parseWorkbookWithXml(rowsXml: string) {
  const parts = unzipSync(await writeExcelFile([['email'], ['a@x.example']]).toBuffer());
  const xml = strFromU8(parts[SHEET_PATH]).replace('</sheetData>', `${rowsXml}</sheetData>`);
  return parseFile(
    zipSync({ ...parts, [SHEET_PATH]: strToU8(xml) }, { level: 1 }),
    'people',
    'import.xlsx',
  );
}

describe('CSV', () => {
  it.each([
    ['commas', 'email,name\na@x.example,Niccolò Riva'],
    ['semicolons', 'email;name\na@x.example;Niccolò Riva'],
    ['tabs', 'email\tname\na@x.example\tNiccolò Riva'],
    ['Italian headers in another order', 'NOMINATIVO;E-mail\nNiccolò Riva;a@x.example'],
    ['a title row with commas', 'Iscritti, docenti, staff\nemail;name\na@x.example;Niccolò Riva'],
    ['empty rows', '\n\nemail,name\n,\n\na@x.example,Niccolò Riva\n , \n'],
    ['stray spaces', ' email , name \n a@x.example\u200B ,\u00A0Niccolò  Riva '],
    ['a byte order mark and mixed line ends', '\uFEFFemail,name\r\na@x.example,Niccolò Riva\n'],
    ['a space before a quote', 'email, name\na@x.example, "Niccolò Riva"'],
    ['decomposed accents', 'email,name\na@x.example,Niccolo\u0300 Riva'],
    ['a repeated header', 'email,name\na@x.example,Niccolò Riva\nemail,name'],
    ['a dash for no value', 'email,name,year\na@x.example,Niccolò Riva,-'],
  ])('reads a file with %s', async (_description, text) => {
    const { file } = await parseFile(text);

    expect(file.rows.map(({ cells }) => cells)).toEqual([
      { email: 'a@x.example', name: 'Niccolò Riva' },
    ]);
  });

  it('numbers rows as a spreadsheet does', async () => {
    const { file } = await parseFile('Title\n\nemail,note\na@x.example,"two\nlines"\nb@x.example,');

    expect(file.rows.map(({ rowNumber }) => rowNumber)).toEqual([4, 5]);
  });

  it('lists the columns that it ignores', async () => {
    const { file } = await parseFile('email,Telefono\na@x.example,333');

    expect(file.ignoredHeaders).toEqual(['Telefono']);
  });

  it.each(IMPORT_KINDS.flatMap((kind) => LOCALES.map((locale) => [kind, locale])))(
    'reads every column of the %s template in %s',
    async (kind, locale) => {
      const { file } = await parseFile(`${formatTemplate(kind, locale)}\nx`, kind);

      expect(Object.keys(file.headers)).toEqual(FIELDS_BY_KIND[kind]);
    },
  );

  it.each([
    ['Windows-1252 text', Buffer.from('email,name\na@x.example,Niccolò', 'latin1'), 'CSV UTF-8'],
    ['UTF-16 text', Buffer.from('\uFEFFemail\na@x.example', 'utf16le'), 'CSV UTF-8'],
    ['no content', '', 'no rows'],
    ['only a header', 'email,name', 'no rows'],
    ['no email column', 'name\nAnna Riva', 'No column is headed “Email”'],
    ['two email columns', 'Email,Mail\na@x.example,b@x.example', '“Email” and “Mail”'],
    ['an unclosed quote', 'email,name\na@x.example,"Anna\nb@x.example,Luca', 'Row 2'],
  ])('refuses a file with %s', async (_description, content, expectedText) => {
    expect(await parseFile(content)).toMatchObject({
      ok: false,
      message: expect.stringContaining(expectedText),
    });
  });

  it('refuses a file whose dates have the month first', async () => {
    const text = 'email,code,date\na@x.example,A,06/07/2025\na@x.example,B,06/25/2025';

    expect((await parseFile(text, 'enrolments')).message).toContain(
      '06/25/2025 in row 3 has the month first',
    );
  });
});

describe('rows that the file alone decides', () => {
  it('refuses a row with more cells than the header', async () => {
    const { file } = await parseFile('email,name\na@x.example,Riva, Anna');

    expect(file).toMatchObject({
      rows: [],
      excludedResults: [{ rowNumber: 2, status: 'refused' }],
    });
  });

  it('keeps the first of two identical rows', async () => {
    const { file } = await parseFile('email,name\na@x.example,Anna\na@x.example,Anna');

    expect(file).toMatchObject({
      rows: [{ rowNumber: 2 }],
      excludedResults: [{ rowNumber: 3, status: 'unchanged', detail: 'Repeats row 2.' }],
    });
  });

  it.each([
    ['email', 'a@x.example,1\nA@x.example,2'],
    ['studentNumber', 'a@x.example,1\nb@x.example,1'],
  ])('refuses both of two different rows with the same %s', async (field, rows) => {
    const { file } = await parseFile(`email,matricola\n${rows}`);

    expect(file.excludedResults).toMatchObject([
      { rowNumber: 2, status: 'refused', field, detail: expect.stringContaining('row 3') },
      { rowNumber: 3, status: 'refused', field, detail: expect.stringContaining('row 2') },
    ]);
  });
});

describe('.xlsx', () => {
  it('reads text, number and date cells', async () => {
    const examDate = { value: new Date('2025-06-05'), format: 'dd/mm/yyyy' };

    const { file } = await parseWorkbook(
      [['Esami'], ['Matricola', 'Codice', 'Voto', 'Data'], ['024117', 'PIT1', 28, examDate]],
      'enrolments',
    );

    expect(file.rows).toEqual([
      {
        rowNumber: 3,
        cells: { studentNumber: '024117', code: 'PIT1', grade: '28', examDate: '2025-06-05' },
      },
    ]);
  });

  it('reads the sheet that has the columns', async () => {
    const { file } = await parseWorkbook([
      { sheet: 'Note', data: [['Aggiornato a ottobre']] },
      { sheet: 'Studenti', data: [['email'], ['a@x.example']] },
    ]);

    expect(file.rows).toMatchObject([{ cells: { email: 'a@x.example' } }]);
  });

  it('refuses a workbook with two sheets that have the columns', async () => {
    const result = await parseWorkbook([
      { sheet: 'Studenti', data: [['email'], ['a@x.example']] },
      { sheet: 'Docenti', data: [['email'], ['b@x.example']] },
    ]);

    expect(result.message).toContain('“Studenti” and “Docenti”');
  });

  it('refuses student numbers whose leading zeros are only a number format', async () => {
    const result = await parseWorkbook([
      ['email', 'matricola'],
      ['a@x.example', { value: 24117, format: '000000' }],
    ]);

    expect(result.message).toContain('24117 in row 2 may have leading zeros');
  });

  it('refuses a damaged workbook', async () => {
    expect((await parseFile('email', 'people', 'import.xlsx')).message).toContain('damaged');
  });
});

describe('limits', () => {
  function listEmailLines(rowCount: number) {
    return ['email', ...range(rowCount).map((index) => `s${index}@x.example`)];
  }

  it('reads 20,000 rows', async () => {
    const { file } = await parseFile(listEmailLines(20_000).join('\n'));

    expect(file.rows).toHaveLength(20_000);
  });

  it('refuses 20,001 rows', async () => {
    const result = await parseFile(listEmailLines(20_001).join('\n'));

    expect(result.message).toContain('more than 20,000 rows');
  });

  it('refuses one byte more than 5 MB', async () => {
    expect((await parseFile('a'.repeat(5 * 1024 * 1024 + 1))).message).toContain(
      'larger than 5 MB',
    );
  });

  it.each([
    ['32 MB of XML', () => ' '.repeat(32 * 1024 * 1024)],
    ['a value in its last cell', () => '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>'],
  ])('refuses a small workbook with %s', async (_description, buildXml) => {
    expect(await parseWorkbookWithXml(buildXml())).toMatchObject({
      ok: false,
      code: 'file_too_large',
    });
  });
});
