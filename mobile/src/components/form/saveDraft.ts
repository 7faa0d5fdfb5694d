import type { Kind, Stored } from '../../services/store/kind';
import type { Records } from '../../services/store/records';

/**
 * Saves a form's draft and gives the record's id. `opened` is the record as the form first showed it: only what
 * differs from that is written, so whatever else the partner changed meanwhile stays.
 */
export function saveDraft<Fields extends object, Draft>(
  records: Records,
  kind: Kind<Fields, Draft>,
  opened: Stored<Fields> | undefined,
  draft: NoInfer<Draft | Fields>,
): string {
  const anyKind: Kind<Fields> = kind;
  if (!opened) return records.create(anyKind, draft);

  const before = new Map<string, unknown>(Object.entries(opened));
  const changed = Object.entries(kind.schema.parse({ ...opened, ...draft })).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(before.get(name)),
  );
  const changes = Object.fromEntries(changed) as Partial<Fields>;
  if (changed.length === 0 || records.update(kind, opened.id, changes)) return opened.id;

  // The partner has deleted it, and a tombstone is final.
  return records.restore(kind, { ...opened, ...changes });
}
