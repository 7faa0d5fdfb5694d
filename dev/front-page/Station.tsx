import { type ReactElement, useReducer } from 'react';
import { writeAddress } from '../device/address';
import type { Device } from '../device/device';
import { MEMORY_SERVER_URL } from '../stand-ins/memoryBackend';
import { Icon } from '../ui/Icon';
import { panels } from './panels';
import { PhoneFrame } from './PhoneFrame';

interface StationProps {
  title: string;
  device: Device;
  otherDevice: Device;
  server: string | undefined;
  isOn: boolean;
}

/** One phone with its controls. */
export function Station({ title, device, otherDevice, server, isOn }: StationProps): ReactElement {
  const [launches, restart] = useReducer((count: number) => count + 1, 0);
  const address = writeAddress({ phone: device.name, server });

  return (
    <section className="station" aria-label={title}>
      <PhoneFrame key={launches} title={title} device={device} address={isOn ? address : null} />
      <div className="panels stack">
        <header>
          <h2>{title}</h2>
          {server !== MEMORY_SERVER_URL && <a href={address}>Open alone</a>}
        </header>
        {panels.map(({ Controls, ...panel }) => (
          <details key={panel.title} open={panel.startsOpen}>
            <summary>
              <Icon name={panel.icon} />
              <h3>{panel.title}</h3>
              <Icon name="chevron-down" />
            </summary>
            <div className="stack">
              <Controls device={device} otherDevice={otherDevice} restart={restart} />
            </div>
          </details>
        ))}
      </div>
    </section>
  );
}
