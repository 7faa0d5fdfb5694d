import type { ReactElement } from 'react';
import { useSessionState } from '../../context/SessionContext';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { InviteAccepted } from './components/InviteAccepted';
import { InviteOffer } from './components/InviteOffer';
import { PendingInvite } from './components/PendingInvite';

export function InviteScreen(): ReactElement {
  const state = useSessionState();
  const invite = state.stage === 'open' ? state.invite : null;
  const status = useSyncStatus(({ roster }) => roster?.invite ?? 'none');
  const isFull = useSyncStatus(({ roster }) => (roster?.members.length ?? 0) > 1);

  if (isFull) return <InviteAccepted />;
  if (status === 'pending' && invite) return <PendingInvite invite={invite} />;
  if (status === 'pending') return <InviteOffer earlier="unknown" />;
  return <InviteOffer earlier={invite ? 'expired' : 'none'} />;
}
