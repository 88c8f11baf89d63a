import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useAuth } from '../../contexts/AuthContext';
import { useCache } from '../../contexts/CacheContext';
import { ProfileContext } from '../../contexts/ProfileContext';
import { useRecord } from '../../hooks/common/useRecords';
import { Button } from '../ui/Button';
import { PlainScreen } from '../ui/PlainScreen';
import { QueryFallback } from '../ui/QueryFallback';

/** Provides the signed-in profile, and signs out when the office deactivates it. */
export function ProfileProvider({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { signOut } = useAuth();
  const { data: profile, error } = useRecord('profiles', useCache().profileId);
  const isDeactivated = profile === null || profile?.isActive === false;

  useEffect(() => {
    if (isDeactivated) void signOut('accountNotEnabled');
  }, [isDeactivated, signOut]);

  if (!profile) {
    return (
      <PlainScreen>
        <QueryFallback error={error} skeleton="cards" />
        {error && (
          <Button variant="text" label={t('auth.signOut')} onPress={() => signOut('requested')} />
        )}
      </PlainScreen>
    );
  }
  return <ProfileContext value={profile}>{children}</ProfileContext>;
}
