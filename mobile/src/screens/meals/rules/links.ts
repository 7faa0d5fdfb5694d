// expo-share-intent's own `webUrl` ends at the first comma or non-ASCII letter, so the text is parsed here.
const LINK_IN_TEXT = /\b(?:https?:\/\/|www\.)[^\s<>"“”«»]+/i;
const BARE_ADDRESS = /^(?:[a-z\d-]{1,63}\.){1,8}[a-z]{2,24}(?:\/\S*)?$/i;
const SENTENCE_PUNCTUATION = ".,;:!?'’*]";

export interface LinkMatch {
  url: string;
  /** The input without the link. */
  remainingText: string;
}

/** Finds the first web link. An address without a scheme counts if it starts with "www." or is all of `text`. */
export function findLink(text: string): LinkMatch | null {
  const [candidate] = LINK_IN_TEXT.exec(text) ?? BARE_ADDRESS.exec(text.trim()) ?? [];
  if (!candidate) return null;
  const address = trimTrailingPunctuation(candidate);
  const [scheme = ''] = /^https?:\/\//i.exec(address) ?? [];
  return {
    url: (scheme.toLowerCase() || 'https://') + address.slice(scheme.length),
    remainingText: text.replace(candidate, '').trim(),
  };
}

/** "example.com" for "https://www.example.com/soup". */
export function getSiteName(url: string): string {
  return new URL(url).hostname.replace(/^www\./, '');
}

function trimTrailingPunctuation(address: string): string {
  // A closing parenthesis belongs to an address that also has an opening one.
  const punctuation = address.includes('(') ? SENTENCE_PUNCTUATION : `${SENTENCE_PUNCTUATION})`;
  let endIndex = address.length;
  while (endIndex > 0 && punctuation.includes(address.charAt(endIndex - 1))) endIndex--;
  return address.slice(0, endIndex);
}
