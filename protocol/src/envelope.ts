/** A lower-case UUID: the only id format that the server accepts. */
export const ID_PATTERN = /^[\da-f]{8}-[\da-f]{4}-[\da-f]{4}-[\da-f]{4}-[\da-f]{12}$/;

/** What the server can see of a record. The seal covers all of it, so none of it can be changed unnoticed. */
export interface Stamp {
  id: string;
  /** ISO 8601 in UTC with milliseconds, so text order is time order. */
  updatedAt: string;
  /** A random lower-case UUID for each edit. */
  rev: string;
  deleted: boolean;
  /** The only member who may get or change the record. */
  privateTo: string | null;
}

export interface Envelope extends Stamp {
  /** Base64 of nonce, ciphertext and tag. */
  sealed: string;
}

export type Version = Pick<Stamp, 'deleted' | 'updatedAt' | 'rev'>;

/** The merge rule: a tombstone over a live record, then the later edit, then the greater `rev`. */
export function beats(challenger: Version, holder: Version): boolean {
  if (challenger.deleted !== holder.deleted) return challenger.deleted;
  if (challenger.updatedAt !== holder.updatedAt) return challenger.updatedAt > holder.updatedAt;
  return challenger.rev > holder.rev;
}
