import type { DeviceAuthentication } from '../../../services/ports/deviceAuthentication';

export const AUTHENTICATION_MESSAGES = {
  failed: 'Your phone could not confirm that it is you. Try again.',
  noPasscode: 'This phone has no passcode. Set one in the phone’s settings to open your documents.',
} as const;

/**
 * The lock's check for a single action outside the module, such as an export. `reason` is shown in the prompt.
 * Returns false if the user cancels. Rejects with a user-facing message on failure or if there is no passcode.
 */
export async function authenticateForDocuments(authentication: DeviceAuthentication, reason: string): Promise<boolean> {
  const result = await authentication.authenticate(reason);
  if (result === 'failed' || result === 'noPasscode') throw new Error(AUTHENTICATION_MESSAGES[result]);
  return result === 'authenticated';
}
