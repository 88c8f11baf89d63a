import { countRowsNeedingDefault } from '@cavalletto/domain/imports/defaults';
import {
  type CallFunction,
  createCommitRun,
  createPreviewRun,
  type ImportRun,
  mergeResults,
} from '@cavalletto/domain/imports/importRun';
import type { ImportDefaults, ImportFile, RowResult } from '@cavalletto/domain/imports/types';
import { useState } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { playSuccessHaptic } from '../../services/device/haptics';
import { callFunction } from '../../services/firebase/callFunction';

/** Each step carries the callback that leads to the next one. */
export type ImportStep =
  | { name: 'setup'; onParsed: (file: ImportFile) => void }
  | { name: 'defaults'; file: ImportFile; onSubmit: (defaults: ImportDefaults) => void }
  | { name: 'checking' | 'importing'; file: ImportFile; run: ImportRun; onComplete: () => void }
  | { name: 'preview'; file: ImportFile; results: RowResult[]; onConfirm: () => void }
  | { name: 'summary'; file: ImportFile; results: RowResult[] };

export function useImportSteps(): { step: ImportStep; discardFile: () => void } {
  const { backend } = useServices();
  const [step, setStep] = useState<ImportStep | null>(null);
  const callBackend: CallFunction = (name, input) => callFunction(backend, name, input);

  function acceptFile(file: ImportFile): void {
    if (countRowsNeedingDefault(file) === 0) return startPreview(file, {});
    setStep({ name: 'defaults', file, onSubmit: (defaults) => startPreview(file, defaults) });
  }

  function startPreview(file: ImportFile, defaults: ImportDefaults): void {
    const run = createPreviewRun(callBackend, file, defaults);

    function showPreview(): void {
      const results = mergeResults(file, run.results);
      setStep({
        name: 'preview',
        file,
        results,
        onConfirm: () => startCommit(file, defaults, run.results),
      });
    }

    setStep({ name: 'checking', file, run, onComplete: showPreview });
  }

  function startCommit(
    file: ImportFile,
    defaults: ImportDefaults,
    previewResults: RowResult[],
  ): void {
    const run = createCommitRun(callBackend, file, defaults, previewResults);

    function showSummary(): void {
      playSuccessHaptic();
      setStep({ name: 'summary', file, results: mergeResults(file, previewResults, run.results) });
    }

    setStep({ name: 'importing', file, run, onComplete: showSummary });
  }

  return {
    step: step ?? { name: 'setup', onParsed: acceptFile },
    discardFile: () => setStep(null),
  };
}
