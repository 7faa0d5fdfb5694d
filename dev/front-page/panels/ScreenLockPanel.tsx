import type { ReactElement } from 'react';
import { useSetting } from '../../device/useSetting';
import { presence } from '../../stand-ins/browser/lifecycle';
import { hasBiometrics, hasPasscode } from '../../stand-ins/browser/screenLock';
import { Button } from '../../ui/Button';
import { SettingSwitch } from '../../ui/SettingSwitch';
import type { PanelProps } from './panel';

export function ScreenLockPanel({ device }: PanelProps): ReactElement {
  const [currentPresence, setPresence] = useSetting(device, presence);
  return (
    <>
      <SettingSwitch label="Passcode" device={device} setting={hasPasscode} />
      <SettingSwitch label="Face or fingerprint" device={device} setting={hasBiometrics} />
      {currentPresence === 'inactive' ? (
        <Button label="Close app switcher" onPress={() => setPresence('active')} />
      ) : (
        <Button label="Show app switcher" onPress={() => setPresence('inactive')} />
      )}
    </>
  );
}
