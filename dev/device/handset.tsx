import { areas } from '@twofold/mobile/src/areas';
import type { ComponentType, ReactElement } from 'react';
import { createStore, useStore } from 'zustand';
import { presence } from '../stand-ins/browser/lifecycle';
import { Cover } from '../ui/Cover';
import { readAddress, writeAddress } from './address';
import type { Device } from './device';
import { readDisk, writeDisk } from './disk';
import './handset.css';
import { useSetting } from './useSetting';

/** The page of one phone: the real app, and what covers it while it is not in front. */
export function handset(device: Device, app: ReactElement): ComponentType {
  const address = readAddress(location.search);
  const power = createStore(() => ({ isOn: false }));

  function switchOn(): void {
    history.replaceState(null, '', writeAddress({ ...address, isOff: false }));
    // Two copies of the app would overwrite each other's storage, so the newer tab switches the older off.
    navigator.locks
      .request(device.name, { steal: true }, () => new Promise(() => undefined))
      .catch(() => location.replace(writeAddress({ ...address, isOff: true })));
    device.set(presence, 'active');
    power.setState({ isOn: true });
  }

  window.phone = {
    device,
    routeNames: areas.flatMap(({ pages, modals }) => Object.keys({ ...pages, ...modals })),
    readDisk: () => readDisk(device),
    switchOn: (image) => writeDisk(device, image).then(switchOn),
  };
  if (!address.isOff) switchOn();

  return function Handset(): ReactElement {
    const { isOn } = useStore(power);
    const [whereabouts, setWhereabouts] = useSetting(device, presence);

    if (!isOn) return <Cover text="This phone is open in another tab." action="Use it here" onPress={switchOn} />;
    return (
      <>
        {app}
        {whereabouts === 'background' && (
          <Cover text="Twofold is in the background." action="Open Twofold" onPress={() => setWhereabouts('active')} />
        )}
      </>
    );
  };
}
