import type { Household } from '../roster/household.entity';

export interface Member {
  id: string;
  /** As it stood when the key was checked. */
  household: Household;
}

/** Whose a key is, or the error that it earns. */
export type Standing = Member | 'removed' | 'unauthorized';
