import { useState, type ReactElement } from 'react';
import { usePorts } from '../../context/PortsContext';
import { parseServerAddress } from '../../services/session/serverAddress';
import { ImportFlow } from '../transfer/exports';
import { ServerCheck } from './components/ServerCheck';
import { useSystemBack } from './hooks/useSystemBack';

export function RestoreScreen({ onBack }: { onBack: () => void }): ReactElement {
  const [serverUrl, setServerUrl] = useState(parseServerAddress(usePorts().defaultServerUrl) ?? '');
  useSystemBack(onBack);

  return (
    <ImportFlow
      records={null}
      serverUrl={serverUrl}
      serverField={<ServerCheck serverUrl={serverUrl} onChange={setServerUrl} />}
      onClose={onBack}
    />
  );
}
