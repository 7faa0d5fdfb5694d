import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Columns } from '../../../components/Columns';
import { AmountField } from '../../../components/form/AmountField';
import { DateField } from '../../../components/form/DateField';
import { FormScreen } from '../../../components/form/FormScreen';
import { PersonField } from '../../../components/form/PersonField';
import { PhotoField } from '../../../components/form/PhotoField';
import { TextField } from '../../../components/form/TextField';
import { ToggleField } from '../../../components/form/ToggleField';
import { Notice } from '../../../components/Notice';
import { useFile } from '../../../hooks/useFile';
import { useDeleteExpense } from '../hooks/useDeleteExpense';
import { useExpenseForm, type ExpenseFormControl, type ExpenseFormOptions } from '../hooks/useExpenseForm';
import type { ScannedReceipt } from '../hooks/useReceiptScan';
import { JOINT_ACCOUNT_LABEL } from '../rules/labels';
import { CategoryField } from './CategoryField';
import { CostSplitField } from './CostSplitField';
import { ReceiptViewer } from './ReceiptViewer';

/** The expense form: empty, filled from a stored expense, or filled from a scanned receipt. */
export function ExpenseEditor(options: ExpenseFormOptions): ReactElement {
  const form = useExpenseForm(options);
  const deleteExpense = useDeleteExpense();
  const { control, original } = form;
  const { receipt } = options;
  const attachedFile = useFile(useWatch({ control, name: 'receiptFileId' }));
  const imageUri = receipt?.photo.uri ?? attachedFile.uri;

  return (
    <FormScreen
      form={form}
      title={original ? 'Edit expense' : 'New expense'}
      deleteLabel="Delete expense"
      onDelete={original && (() => deleteExpense(original.id))}
    >
      {receipt && <Notice icon="camera" message={describeScan(receipt)} />}
      <Columns>
        <AmountField control={control} name="amountMinor" label="Amount" autoFocus={!original && !receipt} />
        <DateField control={control} name="date" label="Date" />
      </Columns>
      <TextField
        control={control}
        name="merchant"
        label="Shop"
        placeholder="Optional"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <DependentFields control={control} isNew={!original} />
      <TextField control={control} name="note" label="Note" placeholder="Optional" />
      {receipt ? (
        <ToggleField
          control={control}
          name="attachesPhoto"
          label="Attach photo"
          hint="Keeps it with the expense, encrypted, for both of you"
        />
      ) : (
        <PhotoField control={control} name="receiptFileId" label="Receipt photo" />
      )}
      {imageUri ? <ReceiptViewer imageUri={imageUri} /> : null}
    </FormScreen>
  );
}

/** The fields that follow the typed shop and amount. A component of their own, so that typing renders only these. */
function DependentFields({ control, isNew }: { control: ExpenseFormControl; isNew: boolean }): ReactElement {
  const [merchant, amountText, paidBy, split] = useWatch({
    control,
    name: ['merchant', 'amountMinor', 'paidBy', 'split'],
  });
  return (
    <>
      <CategoryField
        control={control}
        name="categoryId"
        label="Category"
        merchant={merchant}
        followsSuggestion={isNew}
      />
      <PersonField control={control} name="paidBy" label="Paid by" allowBoth bothLabel={JOINT_ACCOUNT_LABEL} />
      <CostSplitField
        control={control}
        name="split"
        label="Split"
        cost={{ amountText, paidBy, split }}
        hintSuffix="of this."
      />
    </>
  );
}

function describeScan({ totalMinor, date }: ScannedReceipt): string {
  if (totalMinor === null) return 'No total was found on the receipt. Enter the amount.';
  if (date === null) return 'No date was found on the receipt, so it is dated today.';
  return 'Read from your receipt. Check it before you save.';
}
