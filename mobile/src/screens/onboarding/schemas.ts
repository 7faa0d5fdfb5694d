import { z } from 'zod';
import { householdSchema, memberSchema } from '../../services/household/kinds';
import { findInviteLink } from '../../services/session/inviteLink';
import { findRecoveryDetails, parseRecoveryCode } from '../../services/session/recoveryCode';
import { parseServerAddress } from '../../services/session/serverAddress';
import { formatRecoveryCodeError } from './recoveryMessages';

function refuse(context: z.RefinementCtx, message: string): never {
  context.addIssue(message);
  return z.NEVER;
}

export const profileSchema = memberSchema.pick({ displayName: true, color: true });

export const newHouseholdSchema = profileSchema.extend({
  householdName: householdSchema.shape.name,
  serverUrl: z.string().min(1, 'Enter the address of your Twofold server.'),
});

export const serverSchema = z.object({
  address: z
    .string()
    .transform(
      (typed, context) => parseServerAddress(typed) ?? refuse(context, 'Enter an address such as twofold.example.com.'),
    ),
});

export const recoverySchema = z.object({
  code: z.string().transform((input, context) => {
    const result = parseRecoveryCode(findRecoveryDetails(input)?.code ?? input);
    return typeof result === 'string' ? result : refuse(context, formatRecoveryCodeError(result));
  }),
  serverUrl: serverSchema.shape.address,
});

export const pastedInviteSchema = z.object({
  link: z.string().transform((pasted, context) => {
    const link = findInviteLink(pasted);
    if (link === 'damaged') return refuse(context, 'This link is damaged. Copy all of it, or scan the QR code.');
    return (
      link ?? refuse(context, pasted.trim() ? 'That is not a Twofold invite.' : 'Paste the link that you were sent.')
    );
  }),
});
