import { BOTH, type People, type Who } from '../../../services/household/people';
import type { PlainMonth } from '../../../utils/dates';
import type { Formats } from '../../../utils/formats';
import type { RecurringEntryFields, Split } from '../kinds';
import { EVEN_PERCENT, type Debt } from './balance';

export const JOINT_ACCOUNT_LABEL = 'Joint account';

export function getPayerName(payer: Who, people: People): string {
  return payer === BOTH ? JOINT_ACCOUNT_LABEL : (people.byId.get(payer)?.displayName ?? 'Your partner');
}

/** "Ben owes you" or "You owe Ben". */
export function describeDebt({ debtorId, creditorId }: Debt, people: People): string {
  const creditor = creditorId === people.me.id ? 'you' : getPayerName(creditorId, people);
  return debtorId === people.me.id ? `You owe ${creditor}` : `${getPayerName(debtorId, people)} owes ${creditor}`;
}

/** "Ben paid Ada". */
export function describePayment(payerId: string, payeeId: string, people: People): string {
  return `${getPayerName(payerId, people)} paid ${getPayerName(payeeId, people)}`;
}

/** "Half each", "Only Ada" or "Ada 60% · Ben 40%". */
export function describeSplit(split: Split, people: People): string {
  if (split[0].percent === EVEN_PERCENT) return 'Half each';
  const fullShare = split.find(({ percent }) => percent === 100);
  if (fullShare) return `Only ${getPayerName(fullShare.memberId, people)}`;
  return split.map(({ memberId, percent }) => `${getPayerName(memberId, people)} ${percent}%`).join(' · ');
}

/** "from June 2027" before the start, "until May 2028" if there is an end, else null. */
export function describeMonthRange(
  { startMonth, endMonth }: RecurringEntryFields,
  month: PlainMonth,
  formats: Formats,
): string | null {
  if (month < startMonth) return `from ${formats.month(startMonth)}`;
  return endMonth && `until ${formats.month(endMonth)}`;
}

export function joinDetails(...details: (string | null | false)[]): string {
  return details.filter(Boolean).join(' · ');
}
