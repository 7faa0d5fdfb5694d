import type { ReactElement } from 'react';
import { useSetting } from '../../device/useSetting';
import { presence } from '../../stand-ins/browser/lifecycle';
import { airplaneMode } from '../../stand-ins/browser/network';
import { Button } from '../../ui/Button';
import { SettingSwitch } from '../../ui/SettingSwitch';
import { isDarkMode } from '../appearance';
import type { PanelProps } from './panel';

export function SystemPanel({ device, restart }: PanelProps): ReactElement {
  const [whereabouts, setWhereabouts] = useSetting(device, presence);
  return (
    <>
      <SettingSwitch label="Airplane mode" device={device} setting={airplaneMode} />
      <SettingSwitch label="Dark mode" device={device} setting={isDarkMode} />
      <div className="row">
        {whereabouts === 'active' ? (
          <Button label="Background" onPress={() => setWhereabouts('background')} />
        ) : (
          <Button label="Foreground" onPress={() => setWhereabouts('active')} />
        )}
        <Button label="Restart" onPress={restart} />
      </div>
    </>
  );
}
