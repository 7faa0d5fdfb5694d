import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { usePorts } from '../../../context/PortsContext';
import { useSession, useSessionState } from '../../../context/SessionContext';

/** Starts the session, and tries again when the phone is unlocked or its signal returns. */
export function useSessionUpkeep(): void {
  const { lifecycle, network } = usePorts();
  const session = useSession();
  const { stage } = useSessionState();
  const queries = useQueryClient();

  useEffect(() => {
    void session.start();
    const stops = [
      lifecycle.onChange((presence) => presence === 'active' && void session.start()),
      network.onChange((isConnected) => isConnected && void session.start()),
    ];
    return () => stops.forEach((stop) => stop());
  }, [lifecycle, network, session]);

  // Nothing fetched for one household may show in the next.
  useEffect(() => {
    if (stage !== 'open') queries.removeQueries({ type: 'inactive' });
  }, [queries, stage]);
}
