import type { ReactElement } from 'react';
import type { Device } from '../device/device';
import { useSetting } from '../device/useSetting';
import { airplaneMode } from '../stand-ins/browser/network';
import { isKeptAwake } from '../stand-ins/browser/wakeLock';
import { Icon } from '../ui/Icon';
import { Themed } from '../ui/Themed';
import { isDarkMode } from './appearance';
import { useWallClock } from './useWallClock';

interface PhoneFrameProps {
  title: string;
  device: Device;
  /** Null while the phone is switched off. */
  address: string | null;
}

export function PhoneFrame({ title, device, address }: PhoneFrameProps): ReactElement {
  const [isDark] = useSetting(device, isDarkMode);
  const [isOffline] = useSetting(device, airplaneMode);
  const [isAwake] = useSetting(device, isKeptAwake);
  const { time } = useWallClock(device);

  return (
    // The app in the frame takes its light or dark from this element's colour scheme.
    <Themed className="phone" scheme={isDark ? 'dark' : 'light'}>
      <div className="status-bar">
        <time>{time}</time>
        {isAwake && (
          <span title="The screen is kept awake">
            <Icon name="coffee" />
          </span>
        )}
        <Icon name={isOffline ? 'wifi-off' : 'wifi'} />
      </div>
      {address && <iframe title={title} src={address} />}
    </Themed>
  );
}
