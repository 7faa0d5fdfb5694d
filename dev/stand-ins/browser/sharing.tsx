import type { Sharing } from '@twofold/mobile/src/services/ports/sharing';
import type { Device, Setting } from '../../device/device';
import { Button } from '../../ui/Button';
import { presentSheet } from '../../ui/SystemSheet';

export const lastSharedText: Setting<string> = { name: 'lastSharedText', initial: '' };

export function browserSharing(device: Device): Sharing {
  return {
    shareText(text) {
      device.set(lastSharedText, text);
      return presentSheet('Share sheet', (close) => (
        <>
          <blockquote>{text}</blockquote>
          <div className="row">
            <Button label="Copy" onPress={() => void navigator.clipboard.writeText(text).then(close)} />
            <Button label="Done" isPrimary onPress={close} />
          </div>
        </>
      ));
    },
  };
}
