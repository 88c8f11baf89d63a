/** A web address, without the punctuation that follows it in a sentence. */
const LINK_PATTERN = /(https?:\/\/[^\s<>"]*[^\s<>".,;:!?'’”»)\]])/i;

export interface TextSegment {
  text: string;
  isLink: boolean;
}

export function splitLinks(body: string): TextSegment[] {
  // `split` puts each match of a capturing group at an odd index.
  return body
    .split(LINK_PATTERN)
    .map((text, index) => ({ text, isLink: index % 2 === 1 }))
    .filter(({ text }) => text !== '');
}
