import * as z from 'zod';
import { LOCALES } from '../common/locale';

export const signInSchema = z.object({
  idToken: z.string().min(1).max(16_384),
  /** The secret whose SHA-256 digest, in hexadecimal, is the `nonce` claim of `idToken`. */
  nonce: z.string().min(1).max(256),
  /** The device's language, used for a refusal and for the profile at its first sign-in. */
  locale: z.enum(LOCALES),
});

export type SignInInput = z.infer<typeof signInSchema>;

export interface SignInOutput {
  customToken: string;
  profileId: string;
}

const en = {
  invalidToken: 'Your academy sign-in could not be verified. Sign in again.',
  unverifiedEmail: 'The email of your academy account is not verified. Contact the office.',
};

const it: typeof en = {
  invalidToken: 'Non è stato possibile verificare l’accesso. Accedi di nuovo.',
  unverifiedEmail: 'L’email del tuo account non è verificata. Contatta la segreteria.',
};

export const signInMessages = { en, it };
