import { useMemo, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { AmountField } from '../../components/form/AmountField';
import { ChoiceField } from '../../components/form/ChoiceField';
import { FormScreen } from '../../components/form/FormScreen';
import { PersonField } from '../../components/form/PersonField';
import { TextField } from '../../components/form/TextField';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { useMoneyFormat } from '../../hooks/useMoneyFormat';
import { useRecords } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/routes';
import { parseAmount } from '../../utils/money';
import { ChangeMonthField } from './components/ChangeMonthField';
import { MonthField } from './components/MonthField';
import { TermsHistory } from './components/TermsHistory';
import { saveIncome } from './edits/recurringEntries';
import { createIncomeFormSchema, type IncomeFormOutput } from './formSchemas';
import { useRecurringEntry } from './hooks/useRecurringEntry';
import { incomeKind } from './kinds';
import { JOINT_ACCOUNT_LABEL } from './rules/labels';
import { isOneOff } from './rules/recurringEntries';

const REPEAT_OPTIONS = [
  { value: true, label: 'Every month' },
  { value: false, label: 'One-off' },
];

export function IncomeForm({ route: { params } }: ScreenProps<'IncomeForm'>): ReactElement {
  const records = useRecords();
  const { decimalSeparator, formatInput } = useMoneyFormat();
  const { original, displayedMonth, deleteEntry } = useRecurringEntry(incomeKind, params);

  function handleSubmit({ isRepeating, fromMonth, ...draft }: IncomeFormOutput): void {
    const { startMonth } = draft;
    if (isRepeating) saveIncome(records, original, draft, { fromMonth, displayedMonth });
    else saveIncome(records, original, { ...draft, endMonth: startMonth }, { fromMonth: startMonth, displayedMonth });
  }

  const form = useSchemaForm({
    schema: useMemo(() => createIncomeFormSchema(decimalSeparator), [decimalSeparator]),
    defaults: {
      name: '',
      receivedBy: records.memberId,
      startMonth: displayedMonth,
      ...original,
      amountMinor: formatInput(original?.amountMinor),
      isRepeating: !original || !isOneOff(original),
      endMonth: original && !isOneOff(original) ? original.endMonth : null,
      fromMonth: displayedMonth,
    },
    onSubmit: handleSubmit,
  });
  const { control } = form;

  const [amountText, isRepeating] = useWatch({ control, name: ['amountMinor', 'isRepeating'] });
  const hasNewAmount =
    original !== undefined && parseAmount(amountText, decimalSeparator).amountMinor !== original.amountMinor;

  return (
    <FormScreen
      form={form}
      title={original ? 'Edit income' : 'New income'}
      deleteLabel="Delete income"
      onDelete={deleteEntry}
    >
      <TextField
        control={control}
        name="name"
        label="Name"
        placeholder="Salary, bonus, refund…"
        autoFocus={!original}
      />
      <AmountField control={control} name="amountMinor" label="Amount" />
      {isRepeating && hasNewAmount && <ChangeMonthField control={control} name="fromMonth" />}
      <PersonField control={control} name="receivedBy" label="Paid to" allowBoth bothLabel={JOINT_ACCOUNT_LABEL} />
      <ChoiceField control={control} name="isRepeating" label="How often" variant="segments" options={REPEAT_OPTIONS} />
      <MonthField control={control} name="startMonth" label={isRepeating ? 'First month' : 'Month'} />
      {isRepeating && <MonthField control={control} name="endMonth" label="Last month" emptyLabel="No end" />}
      {original && <TermsHistory kind={incomeKind} entryId={original.id} />}
    </FormScreen>
  );
}
