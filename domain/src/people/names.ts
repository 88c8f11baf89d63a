function splitName(fullName: string): string[] {
  return fullName.trim().split(/\s+/);
}

export function getFirstName(fullName: string): string {
  return splitName(fullName)[0] ?? '';
}

/** Returns the first letters of the first and last words: "GF" for "Giulia Maria Ferri". */
export function getInitials(fullName: string): string {
  const [firstWord = '', ...otherWords] = splitName(fullName);
  const [firstInitial = ''] = firstWord;
  const [lastInitial = ''] = otherWords.at(-1) ?? '';
  return (firstInitial + lastInitial).toUpperCase();
}

/** Adds a zero-width space, so that a long address wraps before "@" instead of inside a word. */
export function formatEmailForDisplay(email: string): string {
  return email.replace('@', '\u200B@');
}
