import type { ImportKind } from '@cavalletto/domain/imports/columns';
import { type ReactNode, useState } from 'react';
import { ImportDefaultsForm } from '../../components/imports/ImportDefaultsForm';
import { ImportPreview } from '../../components/imports/ImportPreview';
import { ImportProgress } from '../../components/imports/ImportProgress';
import { ImportSetup } from '../../components/imports/ImportSetup';
import { ImportSummary } from '../../components/imports/ImportSummary';
import { useImportSteps } from '../../hooks/imports/useImportSteps';
import type { StackScreenProps } from '../../navigation/types';

export function ImportScreen({ route }: StackScreenProps<'Import'>): ReactNode {
  const [kind, setKind] = useState(route.params.kind);
  const { step, discardFile } = useImportSteps();

  function startNextImport(nextKind: ImportKind): void {
    setKind(nextKind);
    discardFile();
  }

  switch (step.name) {
    case 'setup':
      return <ImportSetup {...step} kind={kind} onKindChange={setKind} />;
    case 'defaults':
      return <ImportDefaultsForm {...step} onDiscard={discardFile} />;
    case 'checking':
    case 'importing':
      return <ImportProgress {...step} onDiscard={discardFile} />;
    case 'preview':
      return <ImportPreview {...step} onDiscard={discardFile} />;
    case 'summary':
      return <ImportSummary {...step} onImportNext={startNextImport} />;
  }
}
