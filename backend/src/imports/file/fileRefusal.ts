import type { Locale } from '@cavalletto/domain/common/locale';
import { fileMessages } from '@cavalletto/domain/imports/fileMessages';
import { RefusalError } from '../../common/RefusalError';

export function createFileRefusal(
  code: 'file_too_large' | 'invalid_file' | 'ambiguous_file',
  selectMessage: (messages: typeof fileMessages.en, locale: Locale) => string,
): RefusalError {
  return new RefusalError(code, (locale) => selectMessage(fileMessages[locale], locale));
}
