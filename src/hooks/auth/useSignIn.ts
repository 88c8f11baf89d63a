import { useAuth } from '../../contexts/AuthContext';
import { useLocale } from '../../contexts/LocaleContext';
import { useServices } from '../../contexts/ServicesContext';
import { signInAccount } from '../../services/auth/account';
import { type Submission, useSubmission } from '../common/useSubmission';

export function useSignIn(): Submission<void, unknown> {
  const services = useServices();
  const locale = useLocale();
  const { openAccount } = useAuth();

  return useSubmission<void, unknown>(async () => {
    const proof = await services.identityProvider.requestIdentity();
    // The user closed the browser, which is not a failure to report.
    if (!proof) return { ok: true };

    const result = await signInAccount(services, { ...proof, locale });
    if (result.ok) await openAccount(result.profileId);
    return result;
  });
}
