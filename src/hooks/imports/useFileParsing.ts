import { MAX_IMPORT_BYTE_COUNT } from '@cavalletto/domain/common/limits';
import type { ImportKind } from '@cavalletto/domain/imports/columns';
import { fileMessages } from '@cavalletto/domain/imports/fileMessages';
import type { ImportFile } from '@cavalletto/domain/imports/types';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../contexts/LocaleContext';
import { useServices } from '../../contexts/ServicesContext';
import { callFunction } from '../../services/firebase/callFunction';
import { type Submission, type SubmitResult, useSubmission } from '../common/useSubmission';

interface FileContent {
  fileName: string;
  base64: string;
}

/** Opens the file picker and has the server parse the file. `file` is null if the user cancels. */
export function useFileParsing(): Submission<ImportKind, { file: ImportFile | null }> {
  const { t } = useTranslation();
  const locale = useLocale();
  const { backend, files } = useServices();

  async function pickFile(): Promise<SubmitResult<{ content: FileContent | null }>> {
    try {
      const pickedFile = await files.pickSpreadsheet();
      if (!pickedFile) return { ok: true, content: null };
      if (pickedFile.byteCount > MAX_IMPORT_BYTE_COUNT) {
        return { ok: false, code: 'file_too_large', message: fileMessages[locale].tooLarge };
      }
      return {
        ok: true,
        content: { fileName: pickedFile.name, base64: await pickedFile.readBase64() },
      };
    } catch {
      return { ok: false, code: 'unreadable_file', message: t('imports.setup.unreadable') };
    }
  }

  return useSubmission<ImportKind, { file: ImportFile | null }>(async (kind) => {
    const result = await pickFile();
    if (!result.ok) return result;
    if (!result.content) return { ok: true, file: null };
    return callFunction(backend, 'parseImportFile', { kind, ...result.content });
  });
}
