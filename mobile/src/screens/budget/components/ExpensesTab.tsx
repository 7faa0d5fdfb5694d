import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { EmptyState } from '../../../components/EmptyState';
import { ItemList } from '../../../components/ItemList';
import { SearchField } from '../../../components/SearchField';
import { SwipeToDelete } from '../../../components/SwipeToDelete';
import { Text } from '../../../components/Text';
import { useFilterQuery } from '../../../hooks/useFilterQuery';
import { useFormats } from '../../../hooks/useFormats';
import { useRecordsWhere } from '../../../hooks/useRecords';
import { useToday } from '../../../hooks/useToday';
import { useNavigate } from '../../../navigation/useNavigate';
import { themedStyles } from '../../../theme';
import type { PlainMonth } from '../../../utils/dates';
import { sumAmounts } from '../../../utils/money';
import { counted } from '../../../utils/text';
import { useCategories } from '../hooks/useCategories';
import { useDeleteExpense } from '../hooks/useDeleteExpense';
import type { Expense } from '../kinds';
import { getCategoryIcon } from '../rules/categoryIcons';
import { expensesByMonth, filterExpenses, getExpenseTitle, groupExpensesByDate } from '../rules/expenses';
import { joinDetails } from '../rules/labels';
import { Amount } from './Amount';
import { AmountRow } from './AmountRow';

export function ExpensesTab({ month, highlightId }: { month: PlainMonth; highlightId?: string }): ReactElement {
  const styles = useStyles();
  const { open } = useNavigate();
  const formats = useFormats();
  const today = useToday();
  const { getCategory } = useCategories();
  const deleteExpense = useDeleteExpense();
  const expenses = useRecordsWhere(expensesByMonth, month);
  const [query, setQuery] = useFilterQuery();

  const matches = useMemo(() => filterExpenses(expenses, query, getCategory), [expenses, query, getCategory]);
  const sections = useMemo(
    () => Array.from(groupExpensesByDate(matches), ([date, items]) => ({ title: formats.day(date, today), items })),
    [matches, formats, today],
  );

  function renderExpense(expense: Expense, highlighted: boolean): ReactElement {
    const category = getCategory(expense.categoryId);
    const title = getExpenseTitle(expense, category);
    return (
      <SwipeToDelete onDelete={() => void deleteExpense(expense.id)}>
        <AmountRow
          icon={getCategoryIcon(category)}
          title={title}
          subtitle={joinDetails(...[category.name, expense.note].filter((detail) => detail !== title))}
          amountMinor={expense.amountMinor}
          person={expense.paidBy}
          highlighted={highlighted}
          onPress={() => open({ name: 'ExpenseForm', params: { expenseId: expense.id } })}
        />
      </SwipeToDelete>
    );
  }

  if (expenses.length === 0) {
    return <EmptyState icon="credit-card" message={`No expenses in ${formats.month(month)}.`} />;
  }

  return (
    <>
      <View style={styles.header}>
        <SearchField label="Search this month" value={query} onChange={setQuery} />
        <View style={styles.total}>
          <Text tone="muted">{counted(matches.length, 'expense')}</Text>
          <Amount amountMinor={sumAmounts(matches)} />
        </View>
      </View>
      <ItemList
        key={month}
        sections={sections}
        counted={false}
        keyOf={({ id }) => id}
        renderItem={renderExpense}
        highlightKey={highlightId}
        empty={<EmptyState icon="search" message="Nothing matches. Try a shop, a category or an amount." />}
      />
    </>
  );
}

const useStyles = themedStyles(({ spacing }) => ({
  header: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  total: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
}));
