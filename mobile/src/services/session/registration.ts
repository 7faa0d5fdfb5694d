import type { Backend } from '../ports/backend';
import type { Keyring, Membership } from './keyring';

/** One membership, kept in step with the keychain. */
export class Registration {
  constructor(
    private readonly backend: Backend,
    private readonly keyring: Keyring,
    public membership: Membership,
  ) {}

  /** Registers the household first if it was made with no signal. */
  async householdId(): Promise<string> {
    if (this.membership.householdId) return this.membership.householdId;
    const householdId = await this.backend.registerHousehold(this.membership.memberId);
    await this.amend({ householdId });
    return householdId;
  }

  /** Rejects once this membership has been replaced, so that a late reply leads to nothing. */
  async amend(changes: Partial<Membership>): Promise<void> {
    await this.keyring.update(({ membership }) => {
      if (membership?.deviceKey !== this.membership.deviceKey) throw new Error('These keys are no longer in use.');
      return { membership: { ...membership, ...changes } };
    });
    this.membership = { ...this.membership, ...changes };
  }
}
