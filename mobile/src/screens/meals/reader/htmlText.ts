import { Parser } from 'htmlparser2';
import { collapseWhitespace } from '../../../utils/text';

/** Browsers stop nesting at 512. The parser's cost per tag grows with the depth. */
export const MAX_ELEMENT_DEPTH = 1000;

const BLOCK_TAG = /^(br|p|div|li|ol|ul|dl|dt|dd|tr|table|h[1-6]|section|article|blockquote|figure)$/;
const CELL_TAG = /^t[dh]$/;
const NON_CONTENT_TAG = /^(script|style|noscript|svg|button|template|iframe|select|nav|title)$/;
const MARKUP = /<\/?[a-z][^<>]*>|&#?\w+;/i;

/** The text between two block-level tags. */
export interface TextBlock {
  text: string;
  isListItem: boolean;
}

export function extractBlocks(html: string): TextBlock[] {
  const blocks: TextBlock[] = [];
  const depths = { element: 0, listItem: 0, nonContent: 0 };
  let currentBlock: TextBlock | null = null;

  function handleTag(name: string, depthChange: number): void {
    depths.element += depthChange;
    if (name === 'li') depths.listItem += depthChange;
    if (NON_CONTENT_TAG.test(name)) depths.nonContent += depthChange;
    if (BLOCK_TAG.test(name)) currentBlock = null;
    if (CELL_TAG.test(name)) handleText(' ');
    if (depths.element > MAX_ELEMENT_DEPTH) parser.pause();
  }

  function handleText(text: string): void {
    if (depths.nonContent > 0) return;
    if (!currentBlock) {
      currentBlock = { text: '', isListItem: depths.listItem > 0 };
      blocks.push(currentBlock);
    }
    currentBlock.text += text;
  }

  const parser = new Parser({
    onopentagname: (name) => handleTag(name, 1),
    onclosetag: (name) => handleTag(name, -1),
    ontext: handleText,
  });
  parser.end(html);
  return blocks;
}

/** Composes accents, collapses white space, and removes soft hyphens and zero-width spaces. */
export function normalizeText(text: string): string {
  return collapseWhitespace(text.normalize('NFC').replace(/[\u00ad\u200b]/g, ''));
}

/** The non-empty lines of an HTML fragment, without tags or entities. */
export function extractLines(html: string): string[] {
  let text = html;
  // Publishers' templates escape a value up to three times over, as in `&amp;amp;#39;`.
  for (let pass = 0; pass < 3 && MARKUP.test(text); pass++) {
    text = extractBlocks(text)
      .map((block) => block.text)
      .join('\n');
  }
  return text
    .split(/[\r\n]+/)
    .map(normalizeText)
    .filter(Boolean);
}
