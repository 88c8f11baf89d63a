import { getDocumentAsync } from 'expo-document-picker';
import type { DeviceFiles } from '../../src/services/device/files';

function downloadText(fileName: string, text: string): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text]));
  link.download = fileName;
  link.click();
  return Promise.resolve();
}

/** Downloads what a phone would share. A PDF is downloaded as the page that a phone would print. */
export const browserFiles: DeviceFiles = {
  async pickSpreadsheet() {
    const { assets } = await getDocumentAsync({ base64: true });
    const asset = assets?.[0];
    if (!asset) return null;
    const [, base64 = ''] = (asset.base64 ?? '').split(',');
    return {
      name: asset.name,
      byteCount: asset.size ?? 0,
      readBase64: () => Promise.resolve(base64),
    };
  },
  shareCsv: downloadText,
  sharePdf: (fileName, html) => downloadText(`${fileName}.html`, html),
};
