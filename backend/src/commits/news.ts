import type { Envelope, SyncFrame } from '@twofold/protocol';
import type { Household } from '../roster/household.entity';
import { rosterOf, type Places } from '../roster/roster';

export interface News {
  householdId: string;
  /** A commit with everyone's records. Null when there is no commit, but some keys may have stopped being members'. */
  frame: SyncFrame | null;
  /** The member who needs no frame, because the reply to their push carried the cursor. */
  upToDateMemberId?: string;
}

export type HouseholdState = Places & Pick<Household, 'head' | 'position'>;

/** The frame of the commit that left the household in `state`. */
export function frameOf(state: HouseholdState, after: string | null, records: Envelope[] = []): SyncFrame {
  const { head, position } = state;
  return { after, head, records, cursor: String(position), more: false, household: rosterOf(state, new Date()) };
}
