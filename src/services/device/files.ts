import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

/** A4 in points. iOS takes its page margins from here, and Android from the CSS `@page` rule. */
const PAGE_LAYOUT = {
  width: 595,
  height: 842,
  margins: { top: 40, right: 40, bottom: 40, left: 40 },
};

export interface PickedFile {
  name: string;
  byteCount: number;
  /** Can be called once. */
  readBase64: () => Promise<string>;
}

export interface DeviceFiles {
  /** Resolves with null when the user cancels. */
  pickSpreadsheet: () => Promise<PickedFile | null>;
  shareCsv: (fileName: string, csv: string) => Promise<void>;
  sharePdf: (fileName: string, html: string) => Promise<void>;
}

/** Deletes the previous export first: it holds personal data, and its recipient has copied it. */
function createExportFile(fileName: string): File {
  const directory = new Directory(Paths.cache, 'exports');
  if (directory.exists) directory.delete();
  directory.create();
  return new File(directory, fileName);
}

/** Reads the copy that the picker made in the cache, then deletes it: it holds personal data. */
async function consumeFile(file: File): Promise<string> {
  const base64 = await file.base64();
  file.delete();
  return base64;
}

export const phoneFiles: DeviceFiles = {
  async pickSpreadsheet() {
    // No type filter: Android's file providers report several different MIME types for CSV.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { name: asset.name, byteCount: file.size, readBase64: () => consumeFile(file) };
  },

  async shareCsv(fileName, csv) {
    const file = createExportFile(fileName);
    file.write(csv);
    await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
  },

  async sharePdf(fileName, html) {
    const { uri } = await printToFileAsync({ html, ...PAGE_LAYOUT });
    const file = createExportFile(fileName);
    await new File(uri).move(file);
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
};
