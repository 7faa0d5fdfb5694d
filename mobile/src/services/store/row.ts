import { memoizeByIdentity } from '../../utils/memoize';
import type { Entry } from './entry';
import type { Stored } from './kind';

/** A template has only placeholders for these. */
const ROW_CONTENT_KEYS = new Set(['author', 'createdAt', 'fields']);

const listTemplateKeys = memoizeByIdentity((object: object) => Object.keys(object));

/** What many entries have in common: flags, kind, version, content keys of a newer app, and field names. */
export type Template = Pick<Entry, 'deleted' | 'privateTo' | 'unsent' | 'held' | 'content'>;

/** Each number is an index into `Row.values`. The fields are in the order of the template's. */
export type Cells = [
  id: string,
  rev: string,
  template: number,
  updatedAt: number,
  createdAt: number,
  author: number,
  ...fields: number[],
];

const COLUMN = { id: 0, rev: 1, template: 2, updatedAt: 3, createdAt: 4, author: 5, firstField: 6 } as const;

/** An entry as a page stores it. The rows of a page share `values`, so no value may be mutated. */
export interface Row {
  cells: Cells;
  values: readonly unknown[];
}

/** Reuses `similarTemplate` if it fits, which saves allocating and later stringifying one for each row. */
export function createRow(entry: Entry, similarTemplate?: Template): Row {
  const { createdAt, author, fields } = entry.content;
  const template = similarTemplate && fitsTemplate(entry, similarTemplate) ? similarTemplate : createTemplate(entry);
  const values: unknown[] = [template, entry.updatedAt, createdAt, author];
  const cells: Cells = [entry.id, entry.rev, 0, 1, 2, 3];
  for (const name in template.content.fields) cells.push(values.push(fields[name]) - 1);
  return { cells, values };
}

function createTemplate({ deleted, privateTo, unsent, held, content }: Entry): Template {
  const fieldNames = Object.keys(content.fields).filter((name) => content.fields[name] !== undefined);
  const fields = Object.fromEntries(fieldNames.map((name) => [name, 0]));
  return { deleted, privateTo, unsent, held, content: { ...content, author: '', createdAt: '', fields } };
}

function fitsTemplate({ deleted, privateTo, unsent, held, content }: Entry, template: Template): boolean {
  const hasSameFlags =
    deleted === template.deleted &&
    privateTo === template.privateTo &&
    unsent === template.unsent &&
    held === template.held;
  if (!hasSameFlags || !hasSameKeys(content.fields, template.content.fields)) return false;
  for (const key in content) if (content[key] !== template.content[key] && !ROW_CONTENT_KEYS.has(key)) return false;
  return hasSameKeys(content, template.content);
}

/** A key of `object` whose value is undefined makes it false, because JSON omits such a key. */
function hasSameKeys(object: Record<string, unknown>, templateObject: object): boolean {
  const expectedKeys = listTemplateKeys(templateObject);
  let keyCount = 0;
  for (const key in object) if (key !== expectedKeys[keyCount++] || object[key] === undefined) return false;
  return keyCount === expectedKeys.length;
}

export function getRowId({ cells }: Row): string {
  return cells[COLUMN.id];
}

export function getTemplate({ cells, values }: Row): Template {
  return values[cells[COLUMN.template]] as Template;
}

export function decodeEntry(row: Row): Entry {
  const { cells, values } = row;
  const template = getTemplate(row);
  return {
    id: cells[COLUMN.id],
    updatedAt: values[cells[COLUMN.updatedAt]] as string,
    rev: cells[COLUMN.rev],
    ...template,
    content: {
      ...template.content,
      author: values[cells[COLUMN.author]] as string,
      createdAt: values[cells[COLUMN.createdAt]] as string,
      fields: decodeFields(row),
    },
  };
}

/** Allocates one object, where going through `decodeEntry` would allocate four. */
export function decodeRecord(row: Row): Stored<object> {
  const { cells, values } = row;
  const record = decodeFields(row);
  record.id = cells[COLUMN.id];
  record.createdAt = values[cells[COLUMN.createdAt]];
  record.updatedAt = values[cells[COLUMN.updatedAt]];
  record.author = values[cells[COLUMN.author]];
  return record as Stored<typeof record>;
}

function decodeFields(row: Row): Record<string, unknown> {
  const { cells, values } = row;
  const placeholders = getTemplate(row).content.fields;
  const fields = { ...placeholders };
  let column: number = COLUMN.firstField;
  for (const name in placeholders) fields[name] = values[cells[column++] as number];
  return fields;
}
