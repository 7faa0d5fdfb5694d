import { useMemo } from 'react';
import { useAllRecords, useRecordSums } from '../../../hooks/useRecords';
import { fixedCostKind, incomeKind, termsChangeKind } from '../kinds';
import type { BudgetData } from '../rules/cashFlow';
import { expenseSumsByMonth } from '../rules/expenses';

export function useBudgetData(): BudgetData {
  const incomes = useAllRecords(incomeKind);
  const fixedCosts = useAllRecords(fixedCostKind);
  const changes = useAllRecords(termsChangeKind);
  const expenseSums = useRecordSums(expenseSumsByMonth);
  return useMemo(() => ({ incomes, fixedCosts, changes, expenseSums }), [incomes, fixedCosts, changes, expenseSums]);
}
