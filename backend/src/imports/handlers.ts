import { commitImportRows } from './commitImportRows';
import { parseImportFile } from './parseImportFile';
import { previewImportRows } from './previewImportRows';

export const importHandlers = { commitImportRows, parseImportFile, previewImportRows };
