import type { ReactElement } from 'react';
import { usePorts } from '../context/PortsContext';
import type { PhotoSource } from '../services/ports/photos';
import { Notice } from './Notice';

const DENIED_MESSAGES: Record<PhotoSource, string> = {
  camera: 'Twofold is not allowed to use the camera. You can choose a photo instead.',
  library: 'Twofold is not allowed to see your photos.',
};

/** Shown when the permission for `source` is denied. */
export function PhotoPermissionNotice({ source }: { source: PhotoSource }): ReactElement {
  const { links } = usePorts();
  return (
    <Notice
      message={DENIED_MESSAGES[source]}
      action={{ label: 'Open Settings', onPress: () => links.openSettings() }}
    />
  );
}
