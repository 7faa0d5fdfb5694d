import type { z } from 'zod';

/** One kind of record. Forms, imports and incoming records all pass its schema. */
export interface Kind<Fields extends object = object, Draft = unknown> {
  /** Sealed into every record, so it never changes. */
  name: string;
  /** Raise it only for a change that an older app would misread: that app then holds such records unseen. */
  version: number;
  schema: z.ZodType<Fields, Draft>;
  /** Only its author's phone gets it. */
  isPrivate?: boolean;
  /** The files that a record refers to. The file queue uploads, fetches and deletes by this. */
  files?(fields: Fields): readonly (string | null)[];
  /** Deleting a record offers no Undo, so its files are erased from both phones without a grace period. */
  isDeletionFinal?: boolean;
}

export function defineKind<Fields extends object, Draft>(kind: Kind<Fields, Draft>): Kind<Fields, Draft> {
  return kind;
}

export interface RecordInfo {
  id: string;
  createdAt: string;
  updatedAt: string;
  /** The member who made the latest edit. */
  author: string;
}

export type Stored<Fields> = Readonly<Fields & RecordInfo>;
export type RecordOf<K extends Kind> = Stored<z.output<K['schema']>>;

/** Groups a kind's records by key, so that a screen reads one group and an edit touches no other. */
export interface RecordIndex<Fields extends object = object> {
  kind: Kind<Fields>;
  keysOf(record: Stored<Fields>): readonly string[];
  /** Keeps each group sorted. An edit moves one record instead of sorting its group again. */
  compare?(this: void, left: Stored<Fields>, right: Stored<Fields>): number;
  /** Set by `defineCachedIndex`. */
  cacheName?: string;
}

export function defineIndex<Fields extends object>(
  kind: Kind<Fields>,
  keysOf: (record: Stored<Fields>) => readonly string[],
  compare?: (left: Stored<Fields>, right: Stored<Fields>) => number,
): RecordIndex<Fields> {
  return { kind, keysOf, compare };
}

/**
 * An index whose keys are cached for each stored page, so that reading a group at launch parses only its pages.
 * `keysOf` must depend on the record alone, and `cacheName` must be unique.
 */
export function defineCachedIndex<Fields extends object>(
  cacheName: string,
  kind: Kind<Fields>,
  keysOf: (record: Stored<Fields>) => readonly string[],
): RecordIndex<Fields> {
  return { kind, keysOf, cacheName };
}

/** What the app creates by itself carries this date, so that any real edit wins over it. */
export const SEEDED_AT = new Date(0).toISOString();

/** Whether no member has edited `record`. Compares the date only, because each `reseed` adds 1 ms. */
export function isSeeded(record: Pick<RecordInfo, 'updatedAt'>): boolean {
  return record.updatedAt.startsWith('1970-01-01');
}
