import { compareText } from '@cavalletto/domain/common/search';
import { useTranslation } from 'react-i18next';
import type { Option } from '../../components/ui/option';
import { queryCatalogue, queryTeachers } from '../../services/modules/catalogueQueries';
import { mapQuery, type QueryState } from '../common/queryState';
import { useLiveQuery } from '../common/useLiveQuery';

/** An archived or deactivated record is listed only when it is selected. */
export type CatalogueOptions = QueryState<Option<string>[]>;

function compareLabels(first: Option<string>, second: Option<string>): number {
  return compareText(first.label, second.label);
}

export function useModuleOptions(...selectedIds: (string | undefined)[]): CatalogueOptions {
  const { t } = useTranslation();
  return mapQuery(useLiveQuery(queryCatalogue('modules')), (modules) =>
    modules
      .filter(({ id, isArchived }) => !isArchived || selectedIds.includes(id))
      .map(({ id, title, code, year }) => ({
        value: id,
        label: title,
        description: `${code} · ${t('common.year', { year })}`,
      }))
      .sort(compareLabels),
  );
}

export function useRoomOptions(selectedId?: string): CatalogueOptions {
  const { t } = useTranslation();
  return mapQuery(useLiveQuery(queryCatalogue('rooms')), (rooms) =>
    rooms
      .filter(({ id, isArchived }) => !isArchived || id === selectedId)
      .map(({ id, name, kind }) => ({
        value: id,
        label: name,
        description: t(`common.roomKinds.${kind}`),
      }))
      .sort(compareLabels),
  );
}

export function useTeacherOptions(selectedId?: string): CatalogueOptions {
  return mapQuery(useLiveQuery(queryTeachers()), (teachers) =>
    teachers
      .filter(({ id, isActive }) => isActive || id === selectedId)
      .map(({ id, fullName, email }) => ({ value: id, label: fullName, description: email }))
      .sort(compareLabels),
  );
}
