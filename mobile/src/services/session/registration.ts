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

  /** A late reply never touches the membership that has replaced this one. */
  async amend(changes: Partial<Membership>): Promise<void> {
    await this.keyring.update(({ membership }) =>
      membership?.deviceKey === this.membership.deviceKey ? { membership: { ...membership, ...changes } } : {},
    );
    this.membership = { ...this.membership, ...changes };
  }
}
