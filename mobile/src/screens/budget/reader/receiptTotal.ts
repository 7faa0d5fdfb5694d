import { fold } from '../../../utils/text';
import { AMOUNT_DUE, CHANGE, INCLUSIVE, PARTIAL_SUM, PAYMENT, ROUNDING, TAX, TIP, TOTAL } from './receiptKeywords';

type RowType = 'amountDue' | 'total' | 'adjustment' | 'payment' | 'change' | 'other';

interface AmountRow {
  type: RowType;
  label: string;
  amountMinor: number;
}

/** Exactly two decimals, and not part of a date, a time, a percentage or a longer code. */
const MONEY =
  /(?<![\d.,/])(?<!\d:)(\d{1,3}(?:[.,']\d{3})+|\d{1,6}|(?<![a-z])(?=\.\d))(?:[.,] ?| [.,])(\d{2})(?!\d|[.,:/]\d| ?%)/g;
const CURRENCY_ONLY = /^([a-z]{0,3}|euros?)$/;

function findAmounts(row: string): number[] {
  // A dot after a word, or a row of leader dots, would hide the amount that follows it.
  const text = fold(row).replace(/\.{2,}|(?<=[a-z])\.(?=\d+[.,])/g, ' ');
  return [...text.matchAll(MONEY)].map(([amount]) => Number(amount.replace(/\D/g, '')));
}

function getLabel(row: string): string {
  return fold(row)
    .replace(/(?<=[a-z])0(?=[a-z])/g, 'o')
    .replace(/[^a-z]/g, '');
}

function classifyLabel(label: string): RowType {
  if (CHANGE.test(label)) return 'change';
  const isPartial = (PARTIAL_SUM.test(label) || TAX.test(label)) && !INCLUSIVE.test(label);
  if (isPartial) return 'other';
  if (AMOUNT_DUE.test(label)) return 'amountDue';
  if (PAYMENT.test(label)) return 'payment';
  if (TOTAL.test(label)) return ROUNDING.test(label) ? 'amountDue' : 'total';
  return ROUNDING.test(label) || TIP.test(label) ? 'adjustment' : 'other';
}

/** Pairs each label with the largest amount in its row, or else in the next row if that holds only an amount. */
function listAmountRows(rows: readonly string[]): AmountRow[] {
  const parsedRows = rows.map((row) => ({ label: getLabel(row), amounts: findAmounts(row) }));
  return parsedRows.flatMap(({ label, amounts }, index) => {
    const nextRow = parsedRows[index + 1];
    const nearAmounts =
      amounts.length === 0 && nextRow && CURRENCY_ONLY.test(nextRow.label) ? nextRow.amounts : amounts;
    return nearAmounts.length > 0 ? { type: classifyLabel(label), label, amountMinor: Math.max(...nearAmounts) } : [];
  });
}

function getAmounts(rows: readonly AmountRow[], ...types: RowType[]): number[] {
  return rows.filter((row) => types.includes(row.type) && row.amountMinor > 0).map((row) => row.amountMinor);
}

/** The rows before the payment. Sums after it belong to tax tables and loyalty statements. */
function getRowsBeforePayment(rows: readonly AmountRow[]): readonly AmountRow[] {
  const firstTotalIndex = rows.findIndex(({ type }) => type === 'total' || type === 'amountDue');
  const paymentIndex = rows.findIndex(({ type }, index) => index > firstTotalIndex && type === 'payment');
  return paymentIndex === -1 ? rows : rows.slice(0, paymentIndex);
}

/** The amount paid, in hundredths. Null if `rows` hold no number shaped like money. */
export function findTotal(rows: readonly string[]): number | null {
  const amountRows = listAmountRows(rows);
  const billRows = getRowsBeforePayment(amountRows);
  const totals = getAmounts(billRows, 'total', 'amountDue');
  const [change = 0] = getAmounts(amountRows, 'change');
  const netPayments = getAmounts(amountRows, 'payment')
    .map((amount) => amount - change)
    .filter((amount) => amount > 0);
  const adjustmentIndex = billRows.findLastIndex(({ type }) => type === 'adjustment');

  const candidatesByConfidence = [
    totals.filter((amount) => netPayments.includes(amount)),
    adjustmentIndex === -1 ? [] : getAmounts(billRows.slice(adjustmentIndex), 'total', 'amountDue').slice(0, 1),
    getAmounts(billRows, 'amountDue'),
    totals,
    netPayments,
    getAmounts(amountRows, 'other'),
  ];
  const candidates = candidatesByConfidence.find((amounts) => amounts.length > 0);
  return candidates ? Math.max(...candidates) : null;
}
