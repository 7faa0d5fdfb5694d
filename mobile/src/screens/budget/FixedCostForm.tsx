import { useMemo, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { AmountField } from '../../components/form/AmountField';
import { ChoiceField } from '../../components/form/ChoiceField';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import type { Option } from '../../components/option';
import { useMoneyFormat } from '../../hooks/useMoneyFormat';
import { useRecords } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/routes';
import { parseAmount } from '../../utils/money';
import { CategoryField } from './components/CategoryField';
import { ChangeMonthField } from './components/ChangeMonthField';
import { MonthField } from './components/MonthField';
import { TermsHistory } from './components/TermsHistory';
import { saveFixedCost } from './edits/recurringEntries';
import { createFixedCostFormSchema } from './formSchemas';
import { useCategories } from './hooks/useCategories';
import { useRecurringEntry } from './hooks/useRecurringEntry';
import { fixedCostKind, type Interval } from './kinds';

const INTERVAL_OPTIONS: readonly Option<Interval>[] = [
  { value: 'monthly', label: 'Monthly' },
  { value: 'quarterly', label: 'Quarterly' },
  { value: 'yearly', label: 'Yearly' },
];

export function FixedCostForm({ route: { params } }: ScreenProps<'FixedCostForm'>): ReactElement {
  const records = useRecords();
  const { decimalSeparator, formatInput } = useMoneyFormat();
  const { getCategory, otherCategory } = useCategories();
  const { original, displayedMonth, deleteEntry } = useRecurringEntry(fixedCostKind, params);

  const form = useSchemaForm({
    schema: useMemo(() => createFixedCostFormSchema(decimalSeparator), [decimalSeparator]),
    defaults: {
      name: '',
      interval: 'monthly',
      startMonth: displayedMonth,
      endMonth: null,
      ...original,
      amountMinor: formatInput(original?.amountMinor),
      categoryId: original ? getCategory(original.categoryId).id : otherCategory.id,
      fromMonth: displayedMonth,
    },
    onSubmit: ({ fromMonth, ...draft }) => saveFixedCost(records, original, draft, { fromMonth, displayedMonth }),
  });
  const { control } = form;

  const [amountText, interval, categoryId] = useWatch({ control, name: ['amountMinor', 'interval', 'categoryId'] });
  const { amountMinor } = parseAmount(amountText, decimalSeparator);
  const hasNewTerms =
    original !== undefined &&
    (amountMinor !== original.amountMinor || interval !== original.interval || categoryId !== original.categoryId);

  return (
    <FormScreen
      form={form}
      title={original ? 'Edit fixed cost' : 'New fixed cost'}
      deleteLabel="Delete fixed cost"
      onDelete={deleteEntry}
    >
      <TextField
        control={control}
        name="name"
        label="Name"
        placeholder="Rent, insurance, internet…"
        autoFocus={!original}
      />
      <AmountField control={control} name="amountMinor" label="Amount" />
      {hasNewTerms && <ChangeMonthField control={control} name="fromMonth" />}
      <ChoiceField
        control={control}
        name="interval"
        label="Paid"
        hint={interval === 'monthly' ? undefined : 'It is spread evenly over the months.'}
        variant="segments"
        options={INTERVAL_OPTIONS}
      />
      <CategoryField control={control} name="categoryId" label="Category" />
      <MonthField control={control} name="startMonth" label="First month" />
      <MonthField control={control} name="endMonth" label="Last month" emptyLabel="No end" />
      {original && <TermsHistory kind={fixedCostKind} entryId={original.id} />}
    </FormScreen>
  );
}
