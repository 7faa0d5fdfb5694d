import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { useSessionState } from '../../context/SessionContext';
import { getIdentity } from '../../services/session/reconnection';
import { ExportStep } from './components/ExportStep';
import { MessagePage } from './components/MessagePage';
import { StartAfreshButton } from './components/StartAfreshButton';
import { ReconnectFlow } from './ReconnectFlow';

export function KeysMissingScreen(): ReactElement {
  const [isReconnecting, setIsReconnecting] = useState(false);
  const [isExporting, setIsExporting] = useState(false);
  const hasHousehold = getIdentity(useSessionState()) !== null;
  if (isExporting) return <ExportStep onBack={() => setIsExporting(false)} />;
  if (isReconnecting) return <ReconnectFlow reason="keysMissing" onClose={() => setIsReconnecting(false)} />;

  return (
    <MessagePage
      icon="key"
      title="Your keys are missing"
      message="This phone holds a household but not the keys to it, as can happen after restoring a backup. Nothing has been erased."
    >
      <Button label="Reconnect" onPress={() => setIsReconnecting(true)} />
      <StartAfreshButton
        loss="This phone’s copy of the household will be erased for good. Your partner’s phone keeps its own."
        onExport={hasHousehold ? () => setIsExporting(true) : undefined}
      />
    </MessagePage>
  );
}
