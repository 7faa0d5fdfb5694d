export const PULL_CURSOR_PATTERN = /^(\d{1,15}(:\d{1,15}){0,2})?$/;

/**
 * A pull from the start can defer the tombstones of random ids up to `boundary`, the household's position when it began. Its first pass
 * reads everything else, its second reads those, and then it continues from where the first ended.
 */
export interface PullCursor {
  position: number;
  /** Set in both passes. */
  boundary?: number;
  /** Where the first pass ended. Set in the second. */
  resumePosition?: number;
}

/** `text` must match `PULL_CURSOR_PATTERN`. */
export function parseCursor(text: string): PullCursor {
  const [position = 0, boundary, resumePosition] = text.split(':').map(Number);
  return { position, boundary, resumePosition };
}

export function formatCursor({ position, boundary, resumePosition }: PullCursor): string {
  return [position, boundary, resumePosition].filter((part) => part !== undefined).join(':');
}

export function isInTombstonePass(cursor: PullCursor): cursor is Required<PullCursor> {
  return cursor.resumePosition !== undefined;
}

/** The cursor that follows the last page of the pass of `cursor`, which ended at `endPosition`. */
export function getNextPassCursor({ boundary, resumePosition }: PullCursor, endPosition: number): PullCursor {
  if (boundary === undefined) return { position: endPosition };
  if (resumePosition === undefined) return { position: 0, boundary, resumePosition: endPosition };
  return { position: resumePosition };
}
