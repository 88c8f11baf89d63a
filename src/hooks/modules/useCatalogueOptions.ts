import { compareText } from '@cavalletto/domain/common/search';
import { useTranslation } from 'react-i18next';
import type { Option } from '../../components/ui/option';
import { queryCatalogue, queryTeachers } from '../../services/modules/catalogueQueries';
import { useLiveQuery } from '../common/useLiveQuery';

/** Undefined while loading. An archived or deactivated record is listed only when it is selected. */
export type CatalogueOptions = Option<string>[] | undefined;

function compareLabels(first: Option<string>, second: Option<string>): number {
  return compareText(first.label, second.label);
}

export function useModuleOptions(...selectedIds: (string | undefined)[]): CatalogueOptions {
  const { t } = useTranslation();
  return useLiveQuery(queryCatalogue('modules'))
    .data?.filter(({ id, isArchived }) => !isArchived || selectedIds.includes(id))
    .map(({ id, title, code, year }) => ({
      value: id,
      label: title,
      description: `${code} · ${t('common.year', { year })}`,
    }))
    .sort(compareLabels);
}

export function useRoomOptions(selectedId?: string): CatalogueOptions {
  const { t } = useTranslation();
  return useLiveQuery(queryCatalogue('rooms'))
    .data?.filter(({ id, isArchived }) => !isArchived || id === selectedId)
    .map(({ id, name, kind }) => ({
      value: id,
      label: name,
      description: t(`common.roomKinds.${kind}`),
    }))
    .sort(compareLabels);
}

export function useTeacherOptions(selectedId?: string): CatalogueOptions {
  return useLiveQuery(queryTeachers())
    .data?.filter(({ id, isActive }) => isActive || id === selectedId)
    .map(({ id, fullName, email }) => ({ value: id, label: fullName, description: email }))
    .sort(compareLabels);
}
