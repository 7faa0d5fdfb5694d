import { useMemo, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { AmountField } from '../../components/form/AmountField';
import { ChoiceField } from '../../components/form/ChoiceField';
import { FormScreen } from '../../components/form/FormScreen';
import { PersonField } from '../../components/form/PersonField';
import { TextField } from '../../components/form/TextField';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import type { Option } from '../../components/option';
import { useMoneyFormat } from '../../hooks/useMoneyFormat';
import { useRecords } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/routes';
import { BOTH } from '../../services/household/people';
import { parseAmount } from '../../utils/money';
import { CategoryField } from './components/CategoryField';
import { ChangeMonthField } from './components/ChangeMonthField';
import { CostSplitField } from './components/CostSplitField';
import { MonthField } from './components/MonthField';
import { TermsHistory } from './components/TermsHistory';
import { saveFixedCost } from './edits/recurringEntries';
import { createFixedCostFormSchema } from './formSchemas';
import { useCategories } from './hooks/useCategories';
import { useDefaultSplit } from './hooks/useDefaultSplit';
import { useRecurringEntry } from './hooks/useRecurringEntry';
import { fixedCostKind, type Interval } from './kinds';
import { JOINT_ACCOUNT_LABEL } from './rules/labels';
import { INTERVAL_SUFFIXES, listChangedTerms } from './rules/recurringEntries';

const INTERVAL_OPTIONS: readonly Option<Interval>[] = [
  { value: 'monthly', label: 'Monthly' },
  { value: 'quarterly', label: 'Quarterly' },
  { value: 'yearly', label: 'Yearly' },
];

export function FixedCostForm({ route: { params } }: ScreenProps<'FixedCostForm'>): ReactElement {
  const records = useRecords();
  const { decimalSeparator, formatInput } = useMoneyFormat();
  const { getCategory, otherCategory } = useCategories();
  const defaultSplit = useDefaultSplit();
  const { original: stored, displayedMonth, deleteEntry } = useRecurringEntry(fixedCostKind, params);
  const original = stored && { ...stored, categoryId: getCategory(stored.categoryId).id };

  const form = useSchemaForm({
    schema: useMemo(() => createFixedCostFormSchema(decimalSeparator), [decimalSeparator]),
    defaults: {
      name: '',
      interval: 'monthly',
      categoryId: otherCategory.id,
      paidBy: BOTH,
      split: defaultSplit,
      startMonth: displayedMonth,
      endMonth: null,
      ...original,
      amountMinor: formatInput(original?.amountMinor),
      fromMonth: displayedMonth,
    },
    onSubmit: ({ fromMonth, ...draft }) => saveFixedCost(records, original, draft, { fromMonth, displayedMonth }),
  });
  const { control } = form;

  const [name, amountText, interval, categoryId, paidBy, split] = useWatch({
    control,
    name: ['name', 'amountMinor', 'interval', 'categoryId', 'paidBy', 'split'],
  });
  const { amountMinor = 0 } = parseAmount(amountText, decimalSeparator);
  const changedTerms = original ? listChangedTerms(original, { amountMinor, interval, categoryId, paidBy, split }) : [];
  // The question appears below the edited field, so that it is in view and moves nothing under the finger.
  const hasNewAmount = original !== undefined && amountMinor !== original.amountMinor;
  const hasOtherNewTerms = !hasNewAmount && changedTerms.length > 0;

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
      {hasNewAmount && <ChangeMonthField control={control} name="fromMonth" />}
      <ChoiceField
        control={control}
        name="interval"
        label="How often"
        hint={interval === 'monthly' ? undefined : 'It is spread evenly over the months.'}
        variant="segments"
        options={INTERVAL_OPTIONS}
      />
      <CategoryField
        control={control}
        name="categoryId"
        label="Category"
        merchant={name}
        followsSuggestion={!original}
      />
      <PersonField control={control} name="paidBy" label="Paid by" allowBoth bothLabel={JOINT_ACCOUNT_LABEL} />
      <CostSplitField
        control={control}
        name="split"
        label="Split"
        cost={{ amountText, paidBy, split }}
        hintSuffix={`${INTERVAL_SUFFIXES[interval]}.`}
      />
      {hasOtherNewTerms && <ChangeMonthField control={control} name="fromMonth" />}
      <MonthField control={control} name="startMonth" label="First month" />
      <MonthField control={control} name="endMonth" label="Last month" emptyLabel="No end" />
      {original && <TermsHistory kind={fixedCostKind} entryId={original.id} />}
    </FormScreen>
  );
}
