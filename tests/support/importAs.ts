import type { ImportKind } from '@cavalletto/domain/imports/columns';
import { callAs } from './callAs';
import { type ImportOptions, runImport } from './runImport';

/** Imports a file, given as its bytes or its lines, through the callables in this process. */
export function importAs(
  caller: { id: string },
  kind: ImportKind,
  content: string[] | Uint8Array,
  options?: ImportOptions,
) {
  const fileContent = Array.isArray(content) ? content.join('\n') : content;
  return runImport((name, input) => callAs(caller, name, input), kind, fileContent, options);
}
