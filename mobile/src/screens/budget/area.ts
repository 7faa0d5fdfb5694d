import type { Area } from '../../navigation/area';
import type { PlainMonth } from '../../utils/dates';
import { changeSources } from './alerts';
import { BalanceScreen } from './BalanceScreen';
import { BudgetScreen } from './BudgetScreen';
import { CategoriesScreen } from './CategoriesScreen';
import { CategoryForm } from './CategoryForm';
import { BudgetCard } from './components/BudgetCard';
import { seedCategories } from './edits/categories';
import { endSplitsWithFormerPartners } from './edits/formerPartners';
import { ExpenseForm } from './ExpenseForm';
import { FixedCostForm } from './FixedCostForm';
import { guide } from './guide';
import type { RecurringEntryParams } from './hooks/useRecurringEntry';
import { IncomeForm } from './IncomeForm';
import { IncomeScreen } from './IncomeScreen';
import { budgetKinds, expenseKind, fixedCostKind, incomeKind } from './kinds';
import { ReceiptScanScreen } from './ReceiptScanScreen';
import { listSearchEntries } from './search';
import { SettlementForm } from './SettlementForm';
import { SplitForm } from './SplitForm';
import { getBudgetWidgetBody } from './widget';

declare module '../../navigation/routes' {
  interface Routes {
    /** `highlightId` is an expense or a fixed cost, and selects its tab and month. */
    Budget: { month?: PlainMonth; highlightId?: string } | undefined;
    Income: { month: PlainMonth; highlightId?: string };
    Categories: { highlightId?: string } | undefined;
    /** `memberId` is the other member. */
    Balance: { memberId: string; highlightId?: string };
    ExpenseForm: { expenseId?: string; month?: PlainMonth } | undefined;
    ReceiptScan: undefined;
    FixedCostForm: RecurringEntryParams | undefined;
    IncomeForm: RecurringEntryParams | undefined;
    CategoryForm: { categoryId: string } | undefined;
    SettlementForm: { memberId: string };
    SplitForm: undefined;
  }
}

export const budgetArea: Area = {
  id: 'budget',
  title: 'Budget',
  icon: 'pie-chart',
  home: 'Budget',
  pages: { Budget: BudgetScreen, Income: IncomeScreen, Categories: CategoriesScreen, Balance: BalanceScreen },
  modals: {
    ExpenseForm,
    ReceiptScan: ReceiptScanScreen,
    FixedCostForm,
    IncomeForm,
    CategoryForm,
    SettlementForm,
    SplitForm,
  },
  kinds: budgetKinds,
  seed: seedCategories,
  onSynced: endSplitsWithFormerPartners,
  quickActions: [
    { label: 'Scan receipt', icon: 'camera', destination: () => ({ name: 'ReceiptScan' }), isFeatured: true },
    { label: 'Add expense', icon: 'pie-chart', destination: () => ({ name: 'ExpenseForm' }) },
  ],
  setupSteps: [
    {
      label: 'Start your budget',
      hint: 'See what is left, and who owes whom',
      icon: 'pie-chart',
      destination: () => ({ name: 'Budget' }),
      isDone: (records) => [expenseKind, incomeKind, fixedCostKind].some((kind) => records.hasAny(kind)),
    },
  ],
  DashboardCard: BudgetCard,
  getWidgetBody: getBudgetWidgetBody,
  guide,
  listSearchEntries,
  changeSources,
};
