import { useState } from 'react';
import { useParamsChange } from '../../../hooks/useParamsChange';
import { useRecords } from '../../../hooks/useRecords';
import { useSelectedPeriod } from '../../../hooks/useSelectedPeriod';
import { useToday } from '../../../hooks/useToday';
import type { Routes } from '../../../navigation/routes';
import type { Records } from '../../../services/store/records';
import { getMonth, type PlainMonth } from '../../../utils/dates';
import { expenseKind, fixedCostKind } from '../kinds';

export type BudgetTab = 'cashFlow' | 'expenses' | 'fixedCosts';

interface BudgetView {
  tab: BudgetTab;
  /** Undefined follows the current month. */
  month?: PlainMonth;
  highlightId?: string;
}

interface BudgetViewState extends BudgetView {
  month: PlainMonth;
  selectTab: (tab: BudgetTab) => void;
  selectMonth: (month: PlainMonth) => void;
}

/** The selected tab and month. Each navigation to the screen with new `params` resets them. */
export function useBudgetView(params: Routes['Budget']): BudgetViewState {
  const records = useRecords();
  const currentMonth = getMonth(useToday());
  const { month: initialMonth, ...initialView } = getInitialView(records, params);
  const [view, setView] = useState(initialView);
  const [month, setMonth] = useSelectedPeriod(currentMonth, initialMonth);
  useParamsChange(params, () => {
    setView(initialView);
    setMonth(initialMonth);
  });

  function selectMonth(nextMonth: PlainMonth): void {
    setView({ tab: view.tab });
    setMonth(nextMonth);
  }

  return { ...view, month, selectTab: (tab) => setView({ tab }), selectMonth };
}

function getInitialView(records: Records, { month, highlightId }: Routes['Budget'] = {}): BudgetView {
  if (!highlightId) return { tab: 'cashFlow', month };
  if (records.get(fixedCostKind, highlightId)) return { tab: 'fixedCosts', month, highlightId };
  const expense = records.get(expenseKind, highlightId);
  return { tab: 'expenses', month: expense ? getMonth(expense.date) : month, highlightId };
}
