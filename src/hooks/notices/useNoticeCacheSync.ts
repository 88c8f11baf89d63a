import { hashKey } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useCache } from '../../contexts/CacheContext';
import { useProfile } from '../../contexts/ProfileContext';
import { useServices } from '../../contexts/ServicesContext';
import { resendPendingReads } from '../../services/notices/pendingReads';
import { NOTICE_PAGE_KEY_PREFIX, queryLatestNotices } from '../../services/notices/queryNoticePage';

/** Resends pending reads at launch, and removes the stored feed of the profile's former audiences. */
export function useNoticeCacheSync(): void {
  const { firestore } = useServices().backend;
  const { queryClient } = useCache();
  const currentHash = hashKey(queryLatestNotices(useProfile()).key);

  useEffect(() => resendPendingReads(firestore, queryClient), [firestore, queryClient]);

  useEffect(() => {
    queryClient.removeQueries({
      queryKey: NOTICE_PAGE_KEY_PREFIX,
      predicate: ({ meta, queryHash }) => meta?.isPersisted === true && queryHash !== currentHash,
    });
  }, [currentHash, queryClient]);
}
