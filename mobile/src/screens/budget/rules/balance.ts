import { defineSumIndex } from '../../../services/store/sums';
import type { PlainMonth } from '../../../utils/dates';
import { sumAmounts } from '../../../utils/money';
import { compareStrings } from '../../../utils/text';
import {
  expenseKind,
  type ExpenseFields,
  type FixedCost,
  type Settlement,
  type Split,
  type TermsChange,
} from '../kinds';
import { listMonthlyCosts } from './recurringEntries';

export const EVEN_PERCENT = 50;

export interface Debt {
  debtorId: string;
  creditorId: string;
  amountMinor: number;
}

export interface BalanceData {
  /** The sums of `debtSumsByPair`. */
  debtSums: ReadonlyMap<string, number>;
  fixedCostDebts: readonly Debt[];
  settlements: readonly Settlement[];
}

export function createSplit(firstMemberId: string, secondMemberId: string, firstPercent: number): Split {
  return [
    { memberId: firstMemberId, percent: firstPercent },
    { memberId: secondMemberId, percent: 100 - firstPercent },
  ];
}

export function hasMember(split: Split, memberId: string): boolean {
  return split.some((share) => share.memberId === memberId);
}

/**
 * What the other member of `split` owes the payer, rounded to the nearest minor unit; the payer bears an exact half.
 * Null for a joint account, an unshared expense, or a share of zero.
 */
export function calculateDebt({
  amountMinor,
  paidBy,
  split,
}: Pick<ExpenseFields, 'amountMinor' | 'paidBy' | 'split'>): Debt | null {
  if (!split || !hasMember(split, paidBy)) return null;
  const debtorShare = split[0].memberId === paidBy ? split[1] : split[0];
  const debtMinor = Math.floor((amountMinor * debtorShare.percent + 49) / 100);
  return debtMinor > 0 ? { debtorId: debtorShare.memberId, creditorId: paidBy, amountMinor: debtMinor } : null;
}

/** One debt for each month, up to `currentMonth`, in which a member pays a shared fixed cost. */
export function listFixedCostDebts(
  fixedCosts: readonly FixedCost[],
  changes: readonly TermsChange[],
  currentMonth: PlainMonth,
): Debt[] {
  return fixedCosts
    .flatMap((fixedCost) => listMonthlyCosts(fixedCost, changes, currentMonth))
    .flatMap((monthlyCost) => calculateDebt(monthlyCost) ?? []);
}

const getPairKey = (debtorId: string, creditorId: string): string => `${debtorId}/${creditorId}`;

export const debtSumsByPair = defineSumIndex(expenseKind, (expense) => {
  const debt = calculateDebt(expense);
  return debt && { key: getPairKey(debt.debtorId, debt.creditorId), value: debt.amountMinor };
});

export function filterPayments(settlements: readonly Settlement[], payerId: string, payeeId: string): Settlement[] {
  return settlements.filter((settlement) => settlement.payerId === payerId && settlement.payeeId === payeeId);
}

export function getNextSequence(settlements: readonly Settlement[], payerId: string, payeeId: string): number {
  return filterPayments(settlements, payerId, payeeId).reduce((max, { sequence }) => Math.max(max, sequence), 0) + 1;
}

/**
 * Settlements with the same payer, payee and `sequence` were recorded on both phones before either saw the other's, and
 * most likely describe one payment. The first counts; this returns the ids of the others.
 */
export function findDuplicateSettlementIds(settlements: readonly Settlement[]): Set<string> {
  const countedKeys = new Set<string>();
  const duplicateIds = new Set<string>();
  const sorted = [...settlements].sort(
    (a, b) => compareStrings(a.createdAt, b.createdAt) || compareStrings(a.id, b.id),
  );
  for (const { id, payerId, payeeId, sequence } of sorted) {
    const key = `${getPairKey(payerId, payeeId)}/${sequence}`;
    if (countedKeys.has(key)) duplicateIds.add(id);
    countedKeys.add(key);
  }
  return duplicateIds;
}

/** The net debt between two members, or null if it is exactly 0. */
export function calculateBalance(
  { debtSums, fixedCostDebts, settlements }: BalanceData,
  firstMemberId: string,
  secondMemberId: string,
): Debt | null {
  const duplicateIds = findDuplicateSettlementIds(settlements);
  const countedSettlements = settlements.filter(({ id }) => !duplicateIds.has(id));
  const calculateUnpaid = (debtorId: string, creditorId: string): number =>
    (debtSums.get(getPairKey(debtorId, creditorId)) ?? 0) +
    sumAmounts(fixedCostDebts.filter((debt) => debt.debtorId === debtorId && debt.creditorId === creditorId)) -
    sumAmounts(filterPayments(countedSettlements, debtorId, creditorId));

  const netMinor = calculateUnpaid(firstMemberId, secondMemberId) - calculateUnpaid(secondMemberId, firstMemberId);
  if (netMinor === 0) return null;
  return netMinor > 0
    ? { debtorId: firstMemberId, creditorId: secondMemberId, amountMinor: netMinor }
    : { debtorId: secondMemberId, creditorId: firstMemberId, amountMinor: -netMinor };
}
