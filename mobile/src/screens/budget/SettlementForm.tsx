import { useMemo, useState, type ReactElement } from 'react';
import { AmountField } from '../../components/form/AmountField';
import { ChoiceField } from '../../components/form/ChoiceField';
import { DateField } from '../../components/form/DateField';
import { FormScreen } from '../../components/form/FormScreen';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { Notice } from '../../components/Notice';
import { useMoneyFormat } from '../../hooks/useMoneyFormat';
import { usePeople } from '../../hooks/usePeople';
import { useRecords } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import type { ScreenProps } from '../../navigation/routes';
import { recordSettlement } from './edits/settlements';
import { createSettlementFormSchema } from './formSchemas';
import { useBalance } from './hooks/useBalance';
import { settlementKind } from './kinds';
import { getNextSequence } from './rules/balance';
import { describePayment } from './rules/labels';

export function SettlementForm({ route: { params } }: ScreenProps<'SettlementForm'>): ReactElement {
  const records = useRecords();
  const people = usePeople();
  const today = useToday();
  const debt = useBalance(params.memberId);
  const { decimalSeparator, formatInput } = useMoneyFormat();
  // Read once: a payment that the partner records while this form is open must get the same sequence number.
  const [knownSettlements] = useState(() => records.all(settlementKind));

  const getPayeeId = (payerId: string): string => (payerId === people.me.id ? params.memberId : people.me.id);
  const payerOptions = [people.me.id, params.memberId].map((payerId) => ({
    value: payerId,
    label: describePayment(payerId, getPayeeId(payerId), people),
  }));

  const form = useSchemaForm({
    schema: useMemo(() => createSettlementFormSchema(decimalSeparator), [decimalSeparator]),
    defaults: { payerId: debt?.debtorId ?? people.me.id, amountMinor: formatInput(debt?.amountMinor), date: today },
    onSubmit(payment) {
      const payeeId = getPayeeId(payment.payerId);
      const sequence = getNextSequence(knownSettlements, payment.payerId, payeeId);
      recordSettlement(records, { ...payment, payeeId, sequence });
    },
  });

  return (
    <FormScreen form={form} title="Settle up" saveLabel="Record payment">
      <ChoiceField control={form.control} name="payerId" label="Payment" variant="segments" options={payerOptions} />
      <AmountField control={form.control} name="amountMinor" label="Amount" />
      <DateField control={form.control} name="date" label="Date" />
      <Notice message="Pay in cash or by transfer, then record it here. It changes the balance, and is not spending." />
    </FormScreen>
  );
}
