import type { CodeScanner, ViewfinderProps } from '@twofold/mobile/src/services/ports/codeScanner';
import { type ReactElement, useState } from 'react';
import type { Device } from '../../device/device';
import { Button } from '../../ui/Button';
import { Form } from '../../ui/Form';
import { Themed } from '../../ui/Themed';
import { chooseFiles } from './chooseFiles';
import { isAllowed } from './permissions';
import { readCode } from './readCode';

export function browserCodeScanner(device: Device): CodeScanner {
  return {
    requestAccess: () => Promise.resolve(device.get(isAllowed('Camera'))),
    Viewfinder,
    async scanImage(uri, symbologies) {
      const response = await fetch(uri);
      return readCode(await response.blob(), symbologies);
    },
    isImageScanQrOnly: false,
  };
}

/** A camera that sees a chosen picture, or a code that is typed in. */
function Viewfinder({ symbologies, onScan }: ViewfinderProps): ReactElement {
  const [value, setValue] = useState('');
  const [symbology, setSymbology] = useState(symbologies[0]);
  const [isUnreadable, setUnreadable] = useState(false);

  async function scanPicture(): Promise<void> {
    const [picture] = await chooseFiles({ accept: 'image/png,image/jpeg' });
    if (!picture) return;
    const code = await readCode(picture, symbologies);
    setUnreadable(!code);
    if (code) onScan(code);
  }

  return (
    <Themed className="viewfinder stack" scheme="dark">
      <Button label="Show the camera a picture" icon="image" onPress={() => void scanPicture()} />
      {isUnreadable && <p role="alert">The camera sees no code in that picture.</p>}
      <Form className="row" onSubmit={() => symbology && onScan({ symbology, value })}>
        <input
          aria-label="What the camera sees"
          placeholder="Or type what it sees"
          required
          value={value}
          onChange={(event) => setValue(event.target.value)}
        />
        <Button label="Show" />
      </Form>
      {symbologies.length > 1 && (
        <select
          aria-label="Symbology"
          value={symbology}
          onChange={(event) => setSymbology(symbologies[event.target.selectedIndex])}
        >
          {symbologies.map((each) => (
            <option key={each}>{each}</option>
          ))}
        </select>
      )}
    </Themed>
  );
}
