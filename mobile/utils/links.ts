// Punctuation at the end belongs to the sentence.
const WEB_ADDRESS = /(\bhttps?:\/\/[^\s<>"]*[^\s<>".,;:!?)'’”])/i;

/** The text in order, with each web address as a piece of its own. */
export function splitLinks(text: string): { text: string; isLink: boolean }[] {
  return text.split(WEB_ADDRESS).map((piece, index) => ({ text: piece, isLink: index % 2 === 1 }));
}
