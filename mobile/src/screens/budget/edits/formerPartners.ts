import { getDepartedIds } from '../../../services/session/roster';
import type { Records } from '../../../services/store/records';
import { addMonths, getMonth } from '../../../utils/dates';
import { wallClockAt } from '../../../utils/zones';
import { fixedCostKind, termsChangeKind, type Split } from '../kinds';
import { changesByEntry, resolveTerms } from '../rules/recurringEntries';

/** Removes each fixed cost's split with a departed member from next month on, so that no debt accrues. Idempotent. */
export function endSplitsWithFormerPartners(records: Records, now: number, zone: string): void {
  const departedIds = getDepartedIds(records);
  if (departedIds.length === 0) return;
  const fromMonth = addMonths(getMonth(wallClockAt(now, zone).date), 1);
  const hasFormerPartner = (split: Split | null): boolean =>
    split !== null && split.some(({ memberId }) => departedIds.includes(memberId));

  for (const change of records.all(termsChangeKind)) {
    if (change.fromMonth >= fromMonth && 'split' in change.terms && hasFormerPartner(change.terms.split)) {
      records.update(termsChangeKind, change.id, { terms: { ...change.terms, split: null } });
    }
  }

  for (const fixedCost of records.all(fixedCostKind)) {
    const hasEnded = fixedCost.endMonth !== null && fixedCost.endMonth < fromMonth;
    const { paidBy, split } = resolveTerms(fixedCost, records.where(changesByEntry, fixedCost.id), fromMonth);
    if (!hasEnded && hasFormerPartner(split)) {
      records.create(termsChangeKind, { entryId: fixedCost.id, fromMonth, terms: { paidBy, split: null } });
    }
  }
}
