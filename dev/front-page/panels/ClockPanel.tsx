import { instantOf } from '@twofold/mobile/src/utils/zones';
import { type ReactElement, useState } from 'react';
import { useSetting } from '../../device/useSetting';
import { clockOffset, timeZone } from '../../stand-ins/browser/clock';
import { presence } from '../../stand-ins/browser/lifecycle';
import { Button } from '../../ui/Button';
import { Form } from '../../ui/Form';
import { useWallClock } from '../useWallClock';
import type { PanelProps } from './panel';

const ZONE_OPTIONS = [...new Set([timeZone.initial, ...Intl.supportedValuesOf('timeZone')])].map((zone) => (
  <option key={zone}>{zone}</option>
));

export function ClockPanel({ device }: PanelProps): ReactElement {
  const [offset, setOffset] = useSetting(device, clockOffset);
  const [zone, setZone] = useSetting(device, timeZone);
  const [typed, setTyped] = useState<string | null>(null);
  const now = useWallClock(device);
  const shown = typed ?? `${now.date}T${now.time}`;

  // On a device, the clock is changed while the app is in the background, and is read again in the foreground.
  function runInBackground(updateClock: () => void): void {
    const previousPresence = device.get(presence);
    device.set(presence, 'background');
    updateClock();
    device.set(presence, previousPresence);
    setTyped(null);
  }

  function setClock(): void {
    const [date = '', time = ''] = shown.split('T');
    runInBackground(() => setOffset(instantOf({ date, time }, zone) - Date.now()));
  }

  return (
    <Form className="stack" onSubmit={setClock}>
      <select
        aria-label="Time zone"
        value={zone}
        onChange={(event) => runInBackground(() => setZone(event.target.value))}
      >
        {ZONE_OPTIONS}
      </select>
      <input
        type="datetime-local"
        aria-label="Date and time"
        required
        max="9999-12-31T23:59"
        value={shown}
        onChange={(event) => setTyped(event.target.value)}
      />
      <div className="row">
        <Button label="Set clock" />
        <Button label="Real time" isDisabled={offset === 0} onPress={() => runInBackground(() => setOffset(0))} />
      </div>
    </Form>
  );
}
