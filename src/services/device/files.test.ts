import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { phoneFiles } from './files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function createCachedFile(fileName: string, text: string) {
  const file = new File(Paths.cache, fileName);
  file.write(text);
  return file;
}

function pickCachedFile(text: string) {
  const file = createCachedFile('picked-copy', text);
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ name: 'people.csv', uri: file.uri }],
  });
  return file;
}

function getSharedFile() {
  return new File(shareAsync.mock.lastCall[0]);
}

describe('pickSpreadsheet', () => {
  it('resolves with null when the user cancels', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await phoneFiles.pickSpreadsheet()).toBeNull();
  });

  it('returns the name, size and content of the file', async () => {
    pickCachedFile('email');

    const pickedFile = await phoneFiles.pickSpreadsheet();

    expect(pickedFile).toMatchObject({ name: 'people.csv', byteCount: 5 });
    expect(await pickedFile.readBase64()).toBe('ZW1haWw=');
  });

  it('deletes the cached copy once it is read', async () => {
    const file = pickCachedFile('email');

    await (await phoneFiles.pickSpreadsheet()).readBase64();

    expect(file.exists).toBe(false);
  });
});

describe('sharing', () => {
  it('shares CSV under the given name', async () => {
    await phoneFiles.shareCsv('people.csv', 'Email;Name');

    expect(shareAsync).toHaveBeenLastCalledWith(
      expect.stringMatching(/\/people\.csv$/),
      expect.objectContaining({ mimeType: 'text/csv' }),
    );
    expect(await getSharedFile().text()).toBe('Email;Name');
  });

  it('shares the printed PDF under the given name', async () => {
    printToFileAsync.mockResolvedValue({ uri: createCachedFile('print-1.pdf', '%PDF').uri });

    await phoneFiles.sharePdf('roster.pdf', '<p>Roster</p>');

    expect(shareAsync).toHaveBeenLastCalledWith(
      expect.stringMatching(/\/roster\.pdf$/),
      expect.objectContaining({ mimeType: 'application/pdf' }),
    );
    expect(await getSharedFile().text()).toBe('%PDF');
  });

  it('keeps only the latest export', async () => {
    await phoneFiles.shareCsv('first.csv', 'a');

    await phoneFiles.shareCsv('second.csv', 'b');

    const exportedFiles = new Directory(Paths.cache, 'exports').list();
    expect(exportedFiles.map(({ name }) => name)).toEqual(['second.csv']);
  });
});
