import { isRecipeNode } from './schemaNode';

type MicrodataItem = Record<string, unknown[]>;

interface OpenElement {
  propertyNames: string[];
  /** For each of `propertyNames`, how many values `parentItem` had when this element opened. */
  valueCounts: number[];
  /** The item that `propertyNames` belong to. */
  parentItem: MicrodataItem | undefined;
  /** The item that this element starts with `itemscope`. */
  ownItem: MicrodataItem | undefined;
  attributeValue: string | undefined;
  contentStartIndex: number;
}

const VALUE_ATTRIBUTES = new Map([
  ['img', 'src'],
  ['link', 'href'],
  ['input', 'value'],
  ['data', 'value'],
]);

const splitTokens = (attribute = ''): string[] => (attribute ? [...new Set(attribute.match(/\S+/g))] : []);

/** Builds microdata items from parser events. A text value stays HTML, as it may be in JSON-LD. */
export class MicrodataCollector {
  readonly items: MicrodataItem[] = [];
  private readonly openElements: OpenElement[] = [];
  private firstRecipe: MicrodataItem | undefined;

  constructor(private readonly html: string) {}

  get depth(): number {
    return this.openElements.length;
  }

  openElement(tagName: string, attributes: Record<string, string>, contentStartIndex: number): void {
    const parent = this.openElements.at(-1);
    const ownItem =
      'itemtype' in attributes || 'itemscope' in attributes ? this.addItem(attributes.itemtype) : undefined;
    const propertyNames = splitTokens(attributes.itemprop);
    // A stray closing tag can end a recipe's element before its properties.
    const fallbackItem = propertyNames[0]?.startsWith('recipe') ? this.firstRecipe : undefined;
    const parentItem = parent?.ownItem ?? parent?.parentItem ?? fallbackItem;
    this.openElements.push({
      propertyNames,
      valueCounts: propertyNames.map((name) => parentItem?.[name]?.length ?? 0),
      parentItem,
      ownItem,
      attributeValue: attributes.content || attributes[VALUE_ATTRIBUTES.get(tagName) ?? 'content'],
      contentStartIndex,
    });
  }

  closeElement(contentEndIndex: number): void {
    const element = this.openElements.pop();
    if (!element?.parentItem || element.propertyNames.length === 0) return;
    const { propertyNames, valueCounts, parentItem, ownItem, attributeValue, contentStartIndex } = element;

    const value = attributeValue || { '@html': this.html.slice(contentStartIndex, contentEndIndex) };
    // An item with no text property of its own, such as a bare HowToStep, stands for its content.
    if (ownItem) ownItem['@value'] = [value];
    for (const [index, name] of propertyNames.entries()) {
      const values = (parentItem[name] ??= []);
      // A wrapper with the same property as its descendants would repeat their values.
      if (values.length === valueCounts[index]) values.push(ownItem ?? value);
    }
  }

  private addItem(types: string | undefined): MicrodataItem {
    // No prototype, because the page chooses the property names.
    const item = Object.create(null) as MicrodataItem;
    item['@type'] = splitTokens(types);
    this.items.push(item);
    if (isRecipeNode(item)) this.firstRecipe ??= item;
    return item;
  }
}
