/** `noPasscode`: the device has no screen lock, so there is nothing to authenticate against. */
export type AuthenticationResult = 'authenticated' | 'cancelled' | 'failed' | 'noPasscode';

export function isAccessGranted(result: AuthenticationResult): boolean {
  return result === 'authenticated' || result === 'noPasscode';
}

export interface DeviceAuthentication {
  /** Prompts for biometrics, falling back to the device passcode. `reason` is shown to the user. Never rejects. */
  authenticate(reason: string): Promise<AuthenticationResult>;
}
