import type { ReactElement } from 'react';
import type { Device, Setting } from '../device/device';
import { useSetting } from '../device/useSetting';

interface SettingSwitchProps {
  label: string;
  device: Device;
  setting: Setting<boolean>;
}

export function SettingSwitch({ label, device, setting }: SettingSwitchProps): ReactElement {
  const [isOn, setOn] = useSetting(device, setting);
  return (
    <label className="switch">
      {label}
      <input type="checkbox" role="switch" checked={isOn} onChange={(event) => setOn(event.target.checked)} />
    </label>
  );
}
