import { useMemo } from 'react';
import { useAllRecords, useRecords, useRecordSums } from '../../../hooks/useRecords';
import { useToday } from '../../../hooks/useToday';
import { getMonth } from '../../../utils/dates';
import { fixedCostKind, settlementKind, termsChangeKind } from '../kinds';
import { calculateBalance, debtSumsByPair, listFixedCostDebts, type Debt } from '../rules/balance';

/** The net debt between this phone's member and `otherMemberId`, or null if it is 0. */
export function useBalance(otherMemberId: string): Debt | null {
  const { memberId } = useRecords();
  const debtSums = useRecordSums(debtSumsByPair);
  const settlements = useAllRecords(settlementKind);
  const fixedCosts = useAllRecords(fixedCostKind);
  const changes = useAllRecords(termsChangeKind);
  const currentMonth = getMonth(useToday());
  const fixedCostDebts = useMemo(
    () => listFixedCostDebts(fixedCosts, changes, currentMonth),
    [fixedCosts, changes, currentMonth],
  );
  return useMemo(
    () => calculateBalance({ debtSums, fixedCostDebts, settlements }, memberId, otherMemberId),
    [debtSums, fixedCostDebts, settlements, memberId, otherMemberId],
  );
}
