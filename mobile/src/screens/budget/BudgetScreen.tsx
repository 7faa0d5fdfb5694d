import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { Button } from '../../components/Button';
import { Columns } from '../../components/Columns';
import type { Option } from '../../components/option';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import type { ScreenProps } from '../../navigation/routes';
import { useNavigate } from '../../navigation/useNavigate';
import { themedStyles } from '../../theme';
import { CashFlowTab } from './components/CashFlowTab';
import { ExpensesTab } from './components/ExpensesTab';
import { FixedCostsTab } from './components/FixedCostsTab';
import { MonthSwitcher } from './components/MonthSwitcher';
import { useBudgetView, type BudgetTab } from './hooks/useBudgetView';

const TAB_OPTIONS: readonly Option<BudgetTab>[] = [
  { value: 'cashFlow', label: 'Cash flow' },
  { value: 'expenses', label: 'Expenses' },
  { value: 'fixedCosts', label: 'Fixed costs' },
];

export function BudgetScreen({ route }: ScreenProps<'Budget'>): ReactElement {
  const styles = useStyles();
  const { open } = useNavigate();
  const { tab, month, highlightId, selectTab, selectMonth } = useBudgetView(route.params);
  const isFixedCostsTab = tab === 'fixedCosts';
  const handleAdd = useLatestCallback(() =>
    open({ name: isFixedCostsTab ? 'FixedCostForm' : 'ExpenseForm', params: { month } }),
  );

  return (
    <Screen title="Budget" scroll={false} footer={<AddButtons isFixedCostsTab={isFixedCostsTab} onAdd={handleAdd} />}>
      <MonthSwitcher month={month} onChange={selectMonth} />
      <View style={styles.tabs}>
        <SegmentedControl label="View" options={TAB_OPTIONS} value={tab} onChange={selectTab} />
      </View>
      {tab === 'cashFlow' && <CashFlowTab month={month} onSelectTab={selectTab} />}
      {tab === 'expenses' && <ExpensesTab month={month} highlightId={highlightId} />}
      {tab === 'fixedCosts' && <FixedCostsTab month={month} highlightId={highlightId} />}
    </Screen>
  );
}

interface AddButtonsProps {
  isFixedCostsTab: boolean;
  onAdd: () => void;
}

const AddButtons = memo(function AddButtons({ isFixedCostsTab, onAdd }: AddButtonsProps): ReactElement {
  const { open } = useNavigate();
  if (isFixedCostsTab) return <Button icon="plus" label="Add fixed cost" onPress={onAdd} />;
  return (
    <Columns>
      <Button variant="tinted" icon="camera" label="Scan receipt" onPress={() => open({ name: 'ReceiptScan' })} />
      <Button icon="plus" label="Add expense" onPress={onAdd} />
    </Columns>
  );
});

const useStyles = themedStyles(({ spacing }) => ({
  tabs: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
}));
