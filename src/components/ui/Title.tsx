import type { ReactNode } from 'react';
import { useIsNarrowScreen } from '../../hooks/common/useIsNarrowScreen';
import { AppText, type AppTextProps } from './AppText';

const MAX_FULL_SIZE_LENGTHS = { regular: 32, narrow: 18 };

/** A serif title that uses a smaller size when its text is long. */
export function Title(props: Omit<AppTextProps, 'variant'> & { children: string }): ReactNode {
  const maxLength = MAX_FULL_SIZE_LENGTHS[useIsNarrowScreen() ? 'narrow' : 'regular'];
  return (
    <AppText variant={props.children.length > maxLength ? 'smallTitle' : 'title'} {...props} />
  );
}
