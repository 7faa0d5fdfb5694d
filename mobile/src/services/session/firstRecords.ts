import { z } from 'zod';
import { householdKind, memberKind, type Member } from '../household/kinds';
import type { KeyValueStorage } from '../ports/storage';
import type { Home } from './home';

/** Names are too long for the keychain item, so they wait here, and a wipe spares them. */
export const FIRST_RECORDS_KEY = 'session.firstRecords';

export type Profile = Pick<Member, 'displayName' | 'color'>;

const firstRecordsSchema = z.object({
  memberId: z.string(),
  member: memberKind.schema,
  household: z.object({ id: z.string(), fields: householdKind.schema }).nullable(),
});

/** Stores what onboarding asked for. This comes before the keys, so that keys are never there without it. */
export function keepFirstRecords(storage: KeyValueStorage, first: z.input<typeof firstRecordsSchema>): Promise<void> {
  return storage.write(FIRST_RECORDS_KEY, JSON.stringify(firstRecordsSchema.parse(first)));
}

export function dropFirstRecords(storage: KeyValueStorage): Promise<void> {
  return storage.remove([FIRST_RECORDS_KEY]);
}

/** Turns what onboarding asked for into records. Safe to repeat after a kill. */
export async function writeFirstRecords(storage: KeyValueStorage, { records, replica }: Home): Promise<void> {
  const text = await storage.read(FIRST_RECORDS_KEY);
  if (text === null) return;
  const { memberId, member, household } = firstRecordsSchema.parse(JSON.parse(text));
  if (memberId === records.memberId) {
    if (household && !records.get(householdKind, household.id)) {
      records.put(householdKind, household.id, household.fields);
    }
    if (!records.get(memberKind, memberId)) records.put(memberKind, memberId, member);
    await replica.save();
  }
  await dropFirstRecords(storage);
}
