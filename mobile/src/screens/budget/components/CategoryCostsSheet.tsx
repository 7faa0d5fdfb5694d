import type { ReactElement } from 'react';
import { ItemList } from '../../../components/ItemList';
import { Sheet } from '../../../components/Sheet';
import { useFormats } from '../../../hooks/useFormats';
import type { Destination } from '../../../navigation/routes';
import { useNavigate } from '../../../navigation/useNavigate';
import type { PlainMonth } from '../../../utils/dates';
import { useCategories } from '../hooks/useCategories';
import type { Expense, FixedCost } from '../kinds';
import { getExpenseTitle, sortNewestFirst } from '../rules/expenses';
import { AmountRow } from './AmountRow';

interface CategoryCostsSheetProps {
  categoryId: string;
  month: PlainMonth;
  /** Of all categories, with the amounts that fall in `month`. */
  fixedCosts: readonly FixedCost[];
  expenses: readonly Expense[];
  onClose: () => void;
}

/** Lists the fixed costs and expenses behind one category bar. */
export function CategoryCostsSheet({
  categoryId,
  month,
  fixedCosts,
  expenses,
  onClose,
}: CategoryCostsSheetProps): ReactElement {
  const { open } = useNavigate();
  const formats = useFormats();
  const { getCategory } = useCategories();
  const category = getCategory(categoryId);
  const costs = [...fixedCosts, ...sortNewestFirst(expenses)].filter(
    (cost) => getCategory(cost.categoryId) === category,
  );

  function openForm(destination: Destination): void {
    onClose();
    open(destination);
  }

  function renderCost(cost: FixedCost | Expense): ReactElement {
    return 'interval' in cost ? (
      <AmountRow
        title={cost.name}
        subtitle="Fixed cost"
        amountMinor={cost.amountMinor}
        onPress={() => openForm({ name: 'FixedCostForm', params: { entryId: cost.id, month } })}
      />
    ) : (
      <AmountRow
        title={getExpenseTitle(cost, category)}
        subtitle={formats.date(cost.date)}
        amountMinor={cost.amountMinor}
        onPress={() => openForm({ name: 'ExpenseForm', params: { expenseId: cost.id } })}
      />
    );
  }

  return (
    <Sheet title={category.name} scroll={false} onClose={onClose}>
      <ItemList items={costs} keyOf={({ id }) => id} renderItem={renderCost} />
    </Sheet>
  );
}
