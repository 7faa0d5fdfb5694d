import type { ReactElement } from 'react';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { useNavigate } from '../../navigation/useNavigate';
import { ReconnectFlow } from '../onboarding/exports';

export function ReconnectScreen(): ReactElement {
  const { back } = useNavigate();
  const isUnauthorized = useSyncStatus(({ outcome }) => outcome === 'unauthorized');
  return <ReconnectFlow reason={isUnauthorized ? 'unauthorized' : 'moving'} onClose={back} />;
}
