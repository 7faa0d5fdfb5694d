import type {
  AuthenticationResult,
  DeviceAuthentication,
} from '@twofold/mobile/src/services/ports/deviceAuthentication';
import type { Device } from '../../device/device';
import { Button } from '../../ui/Button';
import { presentSheet } from '../../ui/SystemSheet';
import { presence } from './lifecycle';
import { authenticationPromptCount, hasBiometrics, hasPasscode } from './screenLock';

export function createBrowserAuthentication(device: Device): DeviceAuthentication {
  return {
    async authenticate(reason) {
      if (!device.get(hasPasscode)) return 'noPasscode';
      device.set(authenticationPromptCount, device.get(authenticationPromptCount) + 1);

      // As on iOS, the app is inactive while the prompt is shown.
      device.set(presence, 'inactive');
      const result = await showPrompt(device.get(hasBiometrics) ? 'Face or fingerprint' : 'Passcode', reason);
      if (device.get(presence) === 'background') return 'cancelled';
      device.set(presence, 'active');
      return result;
    },
  };
}

async function showPrompt(title: string, reason: string): Promise<AuthenticationResult> {
  let result: AuthenticationResult = 'cancelled';
  await presentSheet(title, (close) => {
    function closeWith(selectedResult: AuthenticationResult): void {
      result = selectedResult;
      close();
    }
    return (
      <>
        <p>{reason}</p>
        <Button label="It’s me" isPrimary onPress={() => closeWith('authenticated')} />
        <div className="row">
          <Button label="Someone else" onPress={() => closeWith('failed')} />
          <Button label="Cancel" onPress={close} />
        </div>
      </>
    );
  });
  return result;
}
