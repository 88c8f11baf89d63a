import type { Module } from '@cavalletto/domain/modules/types';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, type ScreenProps } from '../ui/Screen';

interface ModuleScreenProps extends Omit<ScreenProps, 'title' | 'overline'> {
  /** Undefined while it loads, and null when it does not exist. */
  module: Module | null | undefined;
}

/** A Screen whose header shows the title, code and year of `module`. */
export function ModuleScreen({ module, ...screenProps }: ModuleScreenProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen
      isHeaderOverlapped
      title={module?.title ?? t('common.fields.module')}
      overline={module ? `${module.code} · ${t('common.year', { year: module.year })}` : ''}
      {...screenProps}
    />
  );
}
