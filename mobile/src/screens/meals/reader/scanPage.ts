import { Parser } from 'htmlparser2';
import { extractLines, MAX_ELEMENT_DEPTH } from './htmlText';
import { MicrodataCollector } from './microdata';
import type { SchemaNode } from './schemaNode';

export interface PageMarkup {
  jsonLdScripts: string[];
  microdataItems: SchemaNode[];
  /** Open Graph values by property, such as `og:image`. */
  openGraph: Map<string, string>;
  /** The text of the last `h1`, because an earlier one is usually the site's name. Empty if there is none. */
  heading: string;
}

/** Collects a page's structured data in one pass, without building a document tree. */
export function scanPage(html: string): PageMarkup {
  const jsonLdScripts: string[] = [];
  const openGraph = new Map<string, string>();
  const microdata = new MicrodataCollector(html);
  let scriptStartIndex: number | null = null;
  let headingStartIndex = 0;
  let headingHtml = '';

  const parser: Parser = new Parser({
    onopentag(name, attributes) {
      const { type = '', property = '', content = '' } = attributes;
      if (name === 'script' && /ld\+json/i.test(type)) scriptStartIndex = parser.endIndex + 1;
      if (name === 'h1') headingStartIndex = parser.endIndex + 1;
      if (name === 'meta' && !openGraph.has(property)) openGraph.set(property, content);
      microdata.openElement(name, attributes, parser.endIndex + 1);
      if (microdata.depth > MAX_ELEMENT_DEPTH) parser.pause();
    },
    onclosetag(name) {
      if (name === 'h1') headingHtml = html.slice(headingStartIndex, parser.startIndex);
      if (scriptStartIndex !== null) jsonLdScripts.push(html.slice(scriptStartIndex, parser.startIndex));
      scriptStartIndex = null;
      microdata.closeElement(parser.startIndex);
    },
  });
  parser.end(html);

  return { jsonLdScripts, microdataItems: microdata.items, openGraph, heading: extractLines(headingHtml).join(' ') };
}
