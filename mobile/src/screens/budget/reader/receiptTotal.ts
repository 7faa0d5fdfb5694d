import { fold } from '../../../utils/text';
import { AMOUNT_DUE, CARD, CASH, CHANGE, INCLUSIVE, PARTIAL_SUM, ROUNDING, TAX, TIP, TOTAL } from './receiptKeywords';

type RowType = 'amountDue' | 'total' | 'adjustment' | 'cash' | 'card' | 'change' | 'other';

interface AmountRow {
  type: RowType;
  amountMinor: number;
}

/** Exactly two decimals, and not part of a date, a time, a percentage or a longer code. */
const MONEY =
  /(?<![\d.,/])(?<!\d:)(\d{1,3}(?:[.,']\d{3})+|\d{1,6}|(?<![a-z])(?=\.\d))(?:[.,] ?| [.,])(\d{2})(?!\d|[.,:/]\d| ?%)/g;
const PAYMENT_TYPES: RowType[] = ['cash', 'card'];
const TOTAL_TYPES: RowType[] = ['total', 'amountDue'];
const MAX_ROUNDING_MINOR = 99;
const CURRENCY_ONLY = /^([a-z]{0,3}|euros?)$/;

function findAmounts(row: string): number[] {
  // A dot after a word, or a row of leader dots, would hide the amount that follows it.
  const text = fold(row).replace(/\.{2,}|(?<=[a-z])\.(?=\d+[.,])/g, ' ');
  return [...text.matchAll(MONEY)].map(([amount]) => Number(amount.replace(/\D/g, '')));
}

function getLabel(row: string): string {
  return fold(row)
    .replace(/^\W*\d+ ?%/, 'percent')
    .replace(/(?<=[a-z])0(?=[a-z])/g, 'o')
    .replace(/[^a-z]/g, '');
}

function classifyRow(label: string, amountMinor: number): RowType {
  if (CHANGE.test(label)) return 'change';
  const isPartial = (PARTIAL_SUM.test(label) || TAX.test(label)) && !INCLUSIVE.test(label);
  if (isPartial) return 'other';
  if (AMOUNT_DUE.test(label)) return 'amountDue';
  if (CARD.test(label)) return 'card';
  if (CASH.test(label)) return 'cash';
  if (TOTAL.test(label)) return ROUNDING.test(label) ? 'amountDue' : 'total';
  // Some tills print the rounded total, not the difference, in the rounding row.
  if (ROUNDING.test(label) && amountMinor > MAX_ROUNDING_MINOR) return 'amountDue';
  return ROUNDING.test(label) || TIP.test(label) ? 'adjustment' : 'other';
}

/** Pairs each label with the largest amount in its row, or else in the next row if that holds only an amount. */
function listAmountRows(rows: readonly string[]): AmountRow[] {
  const parsedRows = rows.map((row) => ({ label: getLabel(row), amounts: findAmounts(row) }));
  return parsedRows.flatMap(({ label, amounts }, index) => {
    const nextRow = parsedRows[index + 1];
    const nearAmounts =
      amounts.length === 0 && nextRow && CURRENCY_ONLY.test(nextRow.label) ? nextRow.amounts : amounts;
    if (nearAmounts.length === 0) return [];
    const amountMinor = Math.max(...nearAmounts);
    return { type: classifyRow(label, amountMinor), amountMinor };
  });
}

function getAmounts(rows: readonly AmountRow[], ...types: RowType[]): number[] {
  return rows.filter((row) => types.includes(row.type) && row.amountMinor > 0).map((row) => row.amountMinor);
}

/** The amount paid, in hundredths. Null if `rows` hold no number shaped like money. */
export function findTotal(rows: readonly string[]): number | null {
  const amountRows = listAmountRows(rows);
  const totals = getAmounts(amountRows, ...TOTAL_TYPES);
  const [change = 0] = getAmounts(amountRows, 'change');
  const netPayments = new Set(getAmounts(amountRows, ...PAYMENT_TYPES).map((amount) => amount - change));

  const largestTotal = Math.max(0, ...totals);
  const totalIndex = amountRows.findIndex((row) => TOTAL_TYPES.includes(row.type) && row.amountMinor === largestTotal);
  // Sums after the payment belong to tax tables, split payments and loyalty statements.
  const paymentIndex = amountRows.findIndex(({ type }, index) => index > totalIndex && PAYMENT_TYPES.includes(type));
  const billRows = paymentIndex === -1 ? amountRows : amountRows.slice(0, paymentIndex);
  const adjustmentIndex = billRows.findLastIndex(({ type }) => type === 'adjustment');

  const candidatesByConfidence = [
    totals.filter((amount) => netPayments.has(amount)),
    adjustmentIndex === -1 ? [] : getAmounts(billRows.slice(adjustmentIndex), ...TOTAL_TYPES).slice(0, 1),
    getAmounts(billRows, 'amountDue'),
    // After a card payment, a smaller sum is a net amount.
    totalIndex === -1 ? [] : [largestTotal, ...getAmounts(amountRows.slice(0, totalIndex), 'card')],
    [...getAmounts(amountRows, 'other', 'card'), ...(change > 0 ? netPayments : [])].filter((amount) => amount > 0),
  ];
  const candidates = candidatesByConfidence.find((amounts) => amounts.length > 0);
  return candidates ? Math.max(...candidates) : null;
}
