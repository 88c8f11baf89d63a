export interface IdentityProof {
  idToken: string;
  /** The secret whose SHA-256 digest is the `nonce` claim of `idToken`. */
  nonce: string;
}

export interface IdentityProvider {
  /** Lets the user sign in to the academy account. Resolves with null when the user cancels. */
  requestIdentity: () => Promise<IdentityProof | null>;
}
