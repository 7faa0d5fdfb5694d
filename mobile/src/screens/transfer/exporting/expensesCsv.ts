import Papa from 'papaparse';
import { householdOf } from '../../../services/household/household';
import { memberKind } from '../../../services/household/kinds';
import { peopleFrom } from '../../../services/household/people';
import type { Records } from '../../../services/store/records';
import { getMoneyFormat } from '../../../utils/money';
import { describeSplit, getPayerName, readCategorizedExpenses } from '../../budget/exports';

const COLUMNS = ['Date', 'Amount', 'Currency', 'Category', 'Shop', 'Paid by', 'Split', 'Note', 'Receipt'];
/** Excel reads a file without it as Windows-1252. */
const BYTE_ORDER_MARK = '\ufeff';
/**
 * The position before a formula. That includes after a delimiter or line break in a cell, because a spreadsheet that
 * expects the other delimiter ignores the quotes and starts a cell there.
 */
const FORMULA_START = /(^|[,;\t\r\n])(?=[\s"]*[=+\-@])/g;

function escapeFormulas(text: string | null | undefined): string {
  return (text ?? '').replace(FORMULA_START, "$1'");
}

/** Newest first, with the delimiter and decimal separator that spreadsheets expect in `locale`. */
export function formatExpensesCsv(
  records: Records,
  locale: string,
  pathsByFileId: ReadonlyMap<string, string>,
): string {
  const people = peopleFrom(records.all(memberKind), records.memberId, null);
  const { currency, decimalSeparator, formatInput } = getMoneyFormat(locale, householdOf(records).currency);
  const rows = readCategorizedExpenses(records).map(({ expense, category }) =>
    [
      expense.date,
      formatInput(expense.amountMinor),
      currency,
      category.name,
      expense.merchant,
      getPayerName(expense.paidBy, people),
      expense.split && describeSplit(expense.split, people),
      expense.note,
      expense.receiptFileId && pathsByFileId.get(expense.receiptFileId),
    ].map(escapeFormulas),
  );
  const delimiter = decimalSeparator === ',' ? ';' : ',';
  return `${BYTE_ORDER_MARK}${Papa.unparse([COLUMNS, ...rows], { delimiter })}\r\n`;
}
