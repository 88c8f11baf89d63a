import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import type { ProfileCache } from '../services/cache/profileCache';
import { createRequiredContext } from './createRequiredContext';

const [CacheContext, useCache] = createRequiredContext<ProfileCache>('CacheContext');

export { useCache };

export function CacheProvider({
  cache,
  children,
}: {
  cache: ProfileCache;
  children: ReactNode;
}): ReactNode {
  return (
    <CacheContext value={cache}>
      <QueryClientProvider client={cache.queryClient}>{children}</QueryClientProvider>
    </CacheContext>
  );
}
