import { Parser } from 'htmlparser2';

/** Far above any real value. It bounds the parser's cost, which is quadratic in the nesting depth. */
const MAX_FRAGMENT_LENGTH = 200_000;
const BLOCK_TAG = /^(br|p|div|li|ol|ul|dl|dt|dd|tr|table|h[1-6]|section|article|blockquote|figure)$/;
const CELL_TAG = /^t[dh]$/;
const NON_CONTENT_TAG = /^(script|style|noscript|svg|button|template|iframe|select)$/;
const MARKUP = /<\/?[a-z][^<>]*>|&#?\w+;/i;

function stripMarkup(html: string): string {
  let text = '';
  let nonContentDepth = 0;

  function handleTag(name: string, depthChange: number): void {
    if (NON_CONTENT_TAG.test(name)) nonContentDepth += depthChange;
    if (BLOCK_TAG.test(name)) text += '\n';
    if (CELL_TAG.test(name)) text += ' ';
  }

  new Parser({
    onopentagname: (name) => handleTag(name, 1),
    onclosetag: (name) => handleTag(name, -1),
    ontext(chunk) {
      if (nonContentDepth === 0) text += chunk;
    },
  }).end(html.slice(0, MAX_FRAGMENT_LENGTH));
  return text;
}

/** The non-empty lines of an HTML fragment, without tags, entities or repeated white space. */
export function extractLines(html: string): string[] {
  let text = html;
  // Publishers' templates escape a value up to three times over, as in `&amp;amp;#39;`.
  for (let pass = 0; pass < 3 && MARKUP.test(text); pass++) text = stripMarkup(text);
  return text
    .replace(/[\u00ad\u200b]/g, '')
    .split(/[\r\n]+/)
    .map((line) => line.replace(/\s+/g, ' ').trim())
    .filter(Boolean);
}
