import type { Records } from '../../../services/store/records';

export type Undo = () => void;

/** Runs `applyEdits` as one change, and returns a function that reverts it as one change. */
export function batchEdits(records: Records, applyEdits: () => Undo[]): Undo {
  const undos = records.batch(applyEdits);
  return () => records.batch(() => undos.forEach((undo) => undo()));
}
