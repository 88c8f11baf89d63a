import { joinTitles } from '@cavalletto/domain/modules/titles';
import type { Module } from '@cavalletto/domain/modules/types';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLiveQuery } from '../../hooks/common/useLiveQuery';
import { queryCatalogue } from '../../services/modules/catalogueQueries';
import { ArchiveControl } from './ArchiveControl';

/** An archived prerequisite still locks the modules that require it, so the sheet names them. */
export function ModuleArchiveControl({ module }: { module: Module }): ReactNode {
  const { t } = useTranslation();
  const dependents = (useLiveQuery(queryCatalogue('modules')).data ?? []).filter(
    ({ isArchived, prerequisiteIds }) => !isArchived && prerequisiteIds.includes(module.id),
  );
  const warning = t('modules.archive.stillRequired', { titles: joinTitles(dependents) });
  return (
    <ArchiveControl
      collection="modules"
      id={module.id}
      name={module.title}
      warning={dependents.length > 0 ? warning : undefined}
    />
  );
}
