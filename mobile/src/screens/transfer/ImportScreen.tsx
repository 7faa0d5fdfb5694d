import type { ReactElement } from 'react';
import { useSessionState } from '../../context/SessionContext';
import { useNavigate } from '../../navigation/useNavigate';
import { ImportFlow } from './ImportFlow';

export function ImportScreen(): ReactElement | null {
  const state = useSessionState();
  const { back } = useNavigate();
  if (state.stage !== 'open') return null;
  return <ImportFlow records={state.home.records} serverUrl={state.serverUrl} onClose={back} />;
}
