import { getTemplate, type Cells, type Row } from './row';

const WRITE_ID_PATTERN = /^\{"settled":\w+,"live":\w+,"writeId":"(\w+)"/;
const WRITE_ID_LENGTH = 10;

/** The first three keys keep this order, so that launch can read them without parsing the page. */
interface StoredPage {
  /** No entry is unsent or held. */
  settled: boolean;
  /** Some entry is not a tombstone. */
  live: boolean;
  /** Random for each encoding of the page. A page without it is never listed in `PageKeyCache`. */
  writeId?: string;
  /** Each distinct value of the rows, once. */
  values: unknown[];
  rows: Cells[];
}

export interface EncodedPage {
  text: string;
  /** The rows in `text`, with the page's `values`. */
  rows: Row[];
}

export function isSettled(text: string): boolean {
  return text.startsWith('{"settled":true');
}

/** `text` must be a settled page. */
export function hasLiveEntry(text: string): boolean {
  return text.startsWith('{"settled":true,"live":true');
}

export function getWriteId(text: string): string | undefined {
  return WRITE_ID_PATTERN.exec(text)?.[1];
}

/** Throws if `text` is not a page. */
export function decodePage(text: string): Row[] {
  const page = JSON.parse(text) as StoredPage;
  return page.rows.map((cells) => {
    const row = { cells, values: page.values };
    if (typeof getTemplate(row).content.fields !== 'object') throw new TypeError('A row has no template');
    return row;
  });
}

/** Encodes as many rows from `startIndex` on as fit in `maxLength` characters. A larger row gets the page to itself. */
export function encodePage(source: readonly Row[], startIndex: number, maxLength: number): EncodedPage {
  const dictionary = new ValueDictionary();
  const { values, valueTexts } = dictionary;
  const rows: Row[] = [];
  const rowTexts: string[] = [];
  let lengthWithoutValues = formatPage([], [], []).length;

  for (let row = source[startIndex]; row; row = source[startIndex + rows.length]) {
    const valueCount = values.length;
    const cells = dictionary.addRow(row);
    const rowText = JSON.stringify(cells);
    lengthWithoutValues += rowText.length + 1;
    if (rows.length > 0 && lengthWithoutValues + dictionary.textLength > maxLength) {
      values.splice(valueCount);
      valueTexts.splice(valueCount);
      break;
    }
    rows.push({ cells, values });
    rowTexts.push(rowText);
  }
  return { text: formatPage(rows, valueTexts, rowTexts), rows };
}

/** The JSON of a `StoredPage`, from the parts that were stringified to measure it. */
function formatPage(rows: readonly Row[], valueTexts: readonly string[], rowTexts: readonly string[]): string {
  const templates = rows.map(getTemplate);
  const settled = !templates.some(({ unsent, held }) => unsent ?? held);
  const live = templates.some(({ deleted }) => !deleted);
  const header = `"settled":${settled},"live":${live},"writeId":"${createWriteId()}"`;
  return `{${header},"values":[${valueTexts.join()}],"rows":[${rowTexts.join()}]}`;
}

function createWriteId(): string {
  const randomInteger = Math.floor(Math.random() * 36 ** WRITE_ID_LENGTH);
  return randomInteger.toString(36).padStart(WRITE_ID_LENGTH, '0');
}

class ValueDictionary {
  readonly values: unknown[] = [];
  readonly valueTexts: string[] = [];
  /** The length of `valueTexts`, with a separator after each. */
  textLength = 0;
  private readonly indexByValue = new Map<unknown, number>();
  /** Finds an equal object or array, which `indexByValue` compares by identity. */
  private readonly indexByObjectText = new Map<string, number>();

  /** Returns the cells of `row` with indexes into this dictionary. */
  addRow({ cells, values }: Row): Cells {
    return cells.map((cell) => (typeof cell === 'number' ? this.addValue(values[cell]) : cell)) as Cells;
  }

  private addValue(value: unknown): number {
    const knownIndex = this.indexByValue.get(value);
    if (knownIndex !== undefined) return knownIndex;
    const text = JSON.stringify(value);
    const index = typeof value === 'object' ? this.addObject(value, text) : this.appendValue(value, text);
    this.indexByValue.set(value, index);
    return index;
  }

  private addObject(value: unknown, text: string): number {
    const index = this.indexByObjectText.get(text) ?? this.appendValue(value, text);
    this.indexByObjectText.set(text, index);
    return index;
  }

  private appendValue(value: unknown, text: string): number {
    this.valueTexts.push(text);
    this.textLength += text.length + 1;
    return this.values.push(value) - 1;
  }
}
