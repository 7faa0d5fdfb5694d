import { useState, type ReactElement } from 'react';
import { usePorts } from '../../context/PortsContext';
import { useSessionState } from '../../context/SessionContext';
import type { InviteLink } from '../../services/session/inviteLink';
import { getIdentity } from '../../services/session/reconnection';
import { AcceptScreen } from './AcceptScreen';
import { ReconnectOptions, type ReconnectMethod, type ReconnectReason } from './components/ReconnectOptions';
import { useRecoveryForm } from './hooks/useRecoveryForm';
import { JoinScreen } from './JoinScreen';
import { RecoverScreen } from './RecoverScreen';
import { RegisterScreen } from './RegisterScreen';

const INVITE_HINT =
  'Your partner makes one with “Invite your partner” in Settings. If you are still listed there, they choose “Stop sharing” first.';

/** The steps of every reconnection. A successful one reopens the household, which unmounts this flow. */
export function ReconnectFlow({ reason, onClose }: { reason: ReconnectReason; onClose: () => void }): ReactElement {
  const { defaultServerUrl } = usePorts();
  const identity = getIdentity(useSessionState());
  const serverUrl = identity?.serverUrl ?? defaultServerUrl;
  const recoveryForm = useRecoveryForm({ code: '', serverUrl });
  const [method, setMethod] = useState<ReconnectMethod | null>(null);
  const [link, setLink] = useState<InviteLink | null>(null);
  const handleBack = (): void => setMethod(null);

  if (link) return <AcceptScreen link={link} onClose={() => setLink(null)} />;
  if (method === 'code') return <RecoverScreen form={recoveryForm} onBack={handleBack} />;
  if (method === 'register') return <RegisterScreen serverUrl={serverUrl} onBack={handleBack} />;
  if (method === 'invite') {
    // Stop sharing wipes a phone whose key is still valid, so it must not be suggested for a move.
    const hint =
      reason === 'moving' ? 'Your partner uploads their copy first, then invites you from Settings.' : INVITE_HINT;
    return <JoinScreen hint={hint} onBack={handleBack} onInvite={setLink} />;
  }
  return <ReconnectOptions reason={reason} hasLocalData={identity !== null} onSelect={setMethod} onBack={onClose} />;
}
