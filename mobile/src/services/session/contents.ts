import type { KeyValueStorage } from '../ports/storage';
import { isSeeded } from '../store/kind';
import { hasStoredPages } from '../store/pageWriter';
import { SESSION_KINDS, type Home } from './home';
import { readIdentity } from './identity';
import type { Farewell } from './keyring';
import type { SessionState } from './state';

export async function readStateWithoutKeys(storage: KeyValueStorage, farewell: Farewell | null): Promise<SessionState> {
  if (!(await hasStoredPages(storage))) return { stage: 'onboarding', farewell };
  return { stage: 'keysMissing', identity: await readIdentity(storage) };
}

/** Nothing would be missed: the household holds only its names, a personal layout and what the app made by itself. */
export function holdsOnlyDefaults({ records, replica, syncer }: Home): boolean {
  const content = replica.kinds.filter((kind) => !SESSION_KINDS.includes(kind) && !kind.isPrivate);
  // Comes first, because a corrupt page is found only when its kind is parsed.
  const isAllSeeded = content.every((kind) => records.all(kind).every(isSeeded));
  return isAllSeeded && syncer.status.getState().unreadable === 0 && !syncer.hasUnrestoredPages();
}

export function hasPartner({ syncer }: Home): boolean {
  return (syncer.status.getState().roster?.members.length ?? 0) > 1;
}
