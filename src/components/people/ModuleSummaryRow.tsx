import type { Module } from '@cavalletto/domain/modules/types';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsNarrowScreen } from '../../hooks/common/useIsNarrowScreen';
import { ListRow, type ListRowProps } from '../ui/ListRow';
import { ModuleTile } from '../ui/ModuleTile';

interface ModuleSummaryRowProps extends Omit<ListRowProps, 'title'> {
  module: Module;
}

/** A module with its tile. The default subtitle is its code and credits. */
export function ModuleSummaryRow({ module, ...rowProps }: ModuleSummaryRowProps): ReactNode {
  const { t } = useTranslation();
  const hasTile = !useIsNarrowScreen() || rowProps.trailing === undefined;
  return (
    <ListRow
      title={module.title}
      subtitle={`${module.code} · ${t('common.credits', { count: module.credits })}`}
      leading={hasTile && <ModuleTile module={module} />}
      {...rowProps}
    />
  );
}
