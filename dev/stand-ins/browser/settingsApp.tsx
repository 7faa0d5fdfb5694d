import type { Device } from '../../device/device';
import { PermissionsPanel } from '../../front-page/panels/PermissionsPanel';
import { Button } from '../../ui/Button';
import { presentSheet } from '../../ui/SystemSheet';

/** Twofold's page in the phone's own settings. */
export function openSettingsApp(device: Device): Promise<void> {
  return presentSheet('Phone settings', (close) => (
    <>
      <PermissionsPanel device={device} />
      <Button label="Back to Twofold" isPrimary onPress={close} />
    </>
  ));
}
