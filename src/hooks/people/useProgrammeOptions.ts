import { compareText } from '@cavalletto/domain/common/search';
import { queryCatalogue } from '../../services/modules/catalogueQueries';
import { mapQuery } from '../common/queryState';
import { useLiveQuery } from '../common/useLiveQuery';
import type { CatalogueOptions } from '../modules/useCatalogueOptions';

export function useProgrammeOptions(selectedId?: string | null): CatalogueOptions {
  return mapQuery(useLiveQuery(queryCatalogue('programmes')), (programmes) =>
    programmes
      .filter(({ id, isArchived }) => !isArchived || id === selectedId)
      .map(({ id, name }) => ({ value: id, label: name }))
      .sort((first, second) => compareText(first.label, second.label)),
  );
}
