import { useEffect, useEffectEvent } from 'react';
import { usePorts } from '../../../context/PortsContext';

/** Calls `onOpen` with the URL that launched the app, and with each one opened since. */
export function useOpenedLink(onOpen: (url: string) => void): void {
  const { links } = usePorts();
  const handleOpen = useEffectEvent(onOpen);

  useEffect(() => {
    void links.initial().then((url) => url && handleOpen(url));
    return links.onOpen((url) => handleOpen(url));
  }, [links]);
}
