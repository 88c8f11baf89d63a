import type { Module } from '@cavalletto/domain/modules/types';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { ListRow, type ListRowProps } from '../ui/ListRow';
import { ModuleTile } from '../ui/ModuleTile';

/** Below this width a tile and a badge together leave too little for a word such as "contemporanea". */
const MIN_WIDTH_FOR_TILE_AND_TRAILING = 360;

interface ModuleSummaryRowProps extends Omit<ListRowProps, 'title'> {
  module: Module;
}

/** A module with its tile. The default subtitle is its code and credits. */
export function ModuleSummaryRow({ module, ...rowProps }: ModuleSummaryRowProps): ReactNode {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const hasTile =
    rowProps.trailing === undefined || width / fontScale >= MIN_WIDTH_FOR_TILE_AND_TRAILING;
  return (
    <ListRow
      title={module.title}
      subtitle={`${module.code} · ${t('common.credits', { count: module.credits })}`}
      leading={hasTile && <ModuleTile module={module} />}
      {...rowProps}
    />
  );
}
