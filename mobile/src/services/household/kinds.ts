import { z } from 'zod';
import { requiredText } from '../../utils/validation';
import { defineKind, type RecordOf } from '../store/kind';

export const householdSchema = z.object({
  name: requiredText('Give your household a name.'),
  ownerMemberId: z.uuid(),
  currency: z.string().regex(/^[A-Z]{3}$/, 'Choose a currency.'),
  hiddenModules: z.array(z.string()).default([]),
  /** For derived ids. It is sealed with the record, so the server cannot tell what such an id stands for. */
  idNamespace: z.uuid(),
});

/** There is exactly one. */
export const householdKind = defineKind({ name: 'household', version: 1, schema: householdSchema });

export const memberSchema = z.object({
  displayName: requiredText('Enter a name.'),
  color: z.string().regex(/^#[0-9A-F]{6}$/i, 'Choose a colour.'),
  role: z.enum(['owner', 'partner']),
});

/** The record's id is the member id. A former partner's record stays, so that what they did keeps their name. */
export const memberKind = defineKind({ name: 'member', version: 1, schema: memberSchema });

export type Household = RecordOf<typeof householdKind>;
export type Member = RecordOf<typeof memberKind>;
