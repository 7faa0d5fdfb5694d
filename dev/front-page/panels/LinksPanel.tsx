import { type ReactElement, useState } from 'react';
import { useSetting } from '../../device/useSetting';
import { tappedLink } from '../../stand-ins/browser/links';
import { lastSharedText } from '../../stand-ins/browser/sharing';
import { Button } from '../../ui/Button';
import { Form } from '../../ui/Form';
import type { PanelProps } from './panel';

export function LinksPanel({ device, otherDevice }: PanelProps): ReactElement {
  const [typed, setTyped] = useState('');
  const [sharedText] = useSetting(otherDevice, lastSharedText);
  const sharedLink = /https?:\/\/\S+/.exec(sharedText)?.[0];

  return (
    <>
      <Form className="row" onSubmit={() => device.send(tappedLink, typed)}>
        <input
          type="url"
          aria-label="Link"
          placeholder="Paste a link"
          required
          value={typed}
          onChange={(event) => setTyped(event.target.value)}
        />
        <Button label="Open" />
      </Form>
      {sharedLink ? (
        <Button
          label="Open the shared link"
          icon="inbox"
          isPrimary
          onPress={() => device.send(tappedLink, sharedLink)}
        />
      ) : (
        <p className="hint">A link that the other phone shares arrives here.</p>
      )}
    </>
  );
}
