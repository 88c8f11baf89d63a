import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

interface Refresh {
  isRefreshing: boolean;
  /** Reopens each listener that has failed or has not answered. */
  refreshQueries: () => Promise<void>;
}

export function useRefresh(): Refresh {
  const queryClient = useQueryClient();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshQueries(): Promise<void> {
    setIsRefreshing(true);
    await queryClient.refetchQueries({ type: 'active' });
    setIsRefreshing(false);
  }

  return { isRefreshing, refreshQueries };
}
