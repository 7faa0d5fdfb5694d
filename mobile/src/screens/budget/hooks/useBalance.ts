import { useMemo } from 'react';
import { useAllRecords, useRecords, useRecordSums } from '../../../hooks/useRecords';
import { settlementKind } from '../kinds';
import { calculateBalance, debtSumsByPair, type Debt } from '../rules/balance';

/** The net debt between this phone's member and `otherMemberId`, or null if it is 0. */
export function useBalance(otherMemberId: string): Debt | null {
  const { memberId } = useRecords();
  const debtSums = useRecordSums(debtSumsByPair);
  const settlements = useAllRecords(settlementKind);
  return useMemo(
    () => calculateBalance({ debtSums, settlements }, memberId, otherMemberId),
    [debtSums, settlements, memberId, otherMemberId],
  );
}
