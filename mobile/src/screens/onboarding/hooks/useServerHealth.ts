import { useQuery } from '@tanstack/react-query';
import { usePorts } from '../../../context/PortsContext';
import { newKey } from '../../../services/session/keyring';

const ASK_AGAIN_MS = 3000;

export type ServerHealth = 'unset' | 'checking' | 'answers' | 'silent';

/** Keeps asking while the server does not answer. */
export function useServerHealth(serverUrl: string): ServerHealth {
  const { connectBackend, cryptography } = usePorts();

  async function ask(): Promise<ServerHealth> {
    const [{ status }] = await Promise.allSettled([connectBackend(serverUrl, newKey(cryptography)).checkHealth()]);
    return status === 'fulfilled' ? 'answers' : 'silent';
  }

  const { data = 'checking' } = useQuery({
    queryKey: ['serverHealth', serverUrl],
    queryFn: ask,
    enabled: serverUrl !== '',
    refetchInterval: ({ state }) => state.data === 'silent' && ASK_AGAIN_MS,
    gcTime: 0,
  });
  return serverUrl ? data : 'unset';
}
