import { derivedId } from '../../../services/household/household';
import type { Records } from '../../../services/store/records';
import { settlementKind, type Settlement, type SettlementFields } from '../kinds';
import { getNextSequence } from '../rules/balance';

/** The id is derived, so the same payment recorded on both phones merges into one record. */
export function recordSettlement(records: Records, draft: SettlementFields): void {
  const { payerId, payeeId, sequence, amountMinor } = draft;
  const deriveId = (attempt: number): string =>
    derivedId(records, settlementKind.name, payerId, payeeId, `${sequence}/${amountMinor}/${attempt}`);

  // A tombstone is final, so a payment that is deleted and recorded again needs another id.
  let attempt = 0;
  while (records.isDeleted(settlementKind, deriveId(attempt))) attempt++;
  records.put(settlementKind, deriveId(attempt), draft);
}

/** Makes a suspected duplicate count as a payment of its own. */
export function confirmSeparatePayment(records: Records, { id, payerId, payeeId }: Settlement): void {
  records.update(settlementKind, id, { sequence: getNextSequence(records.all(settlementKind), payerId, payeeId) });
}
