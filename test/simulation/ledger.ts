import { expect } from 'vitest';

// The merge rule once more, on purpose: judged by the app's own, a broken rule would agree with itself.
const rank = ({ deleted, updatedAt, rev }) => `${Number(deleted)} ${updatedAt} ${rev}`;

/** Every edit that was made, to judge the outcome by. */
export class Ledger {
  private readonly lines = [];

  /** Gives the line, to be marked `isSaved` once the phone has stored the edit. */
  note(edit, madeOn) {
    if (madeOn) expect(rank(edit) > rank(madeOn), 'an edit outranks the version it was made on').toBe(true);
    const line = { id: edit.id, rank: rank(edit), text: edit.content.fields.text, isSaved: false };
    this.lines.push(line);
    return line;
  }

  /** Each record ends as its best saved edit, or as a better one that a kill may or may not have cut off. */
  expectNothingLost(texts) {
    const bestFirst = [...this.lines].sort((one, other) => (one.rank < other.rank ? 1 : -1));
    for (const id of new Set(bestFirst.filter((line) => line.isSaved).map((line) => line.id))) {
      const versions = bestFirst.filter((line) => line.id === id);
      const allowed = versions.slice(0, versions.findIndex((line) => line.isSaved) + 1);
      expect(allowed.map((line) => line.text)).toContain(texts[id]);
    }
  }
}
