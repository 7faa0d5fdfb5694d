import { useFocusEffect } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';
import { usePorts } from '../../../context/PortsContext';
import { useSession, useSessionState } from '../../../context/SessionContext';
import { isAccessGranted } from '../../../services/ports/deviceAuthentication';
import type { RecoveryCredentials } from '../../../services/session/recoveryCode';
import { MINUTE_MS } from '../../../utils/dates';

const REVEAL_TIMEOUT_MS = 5 * MINUTE_MS;

export interface RevealedCode {
  /** Null until `revealCode` succeeds, and again after `REVEAL_TIMEOUT_MS` or when the screen loses focus. */
  credentials: RecoveryCredentials | null;
  hasCode: boolean;
  /** Authenticates the user, then creates a code if there is none. */
  revealCode: () => void;
  isRevealing: boolean;
  error: Error | null;
}

export function useRevealedCode(): RevealedCode {
  const { deviceAuthentication } = usePorts();
  const session = useSession();
  const state = useSessionState();
  const [isRevealed, setIsRevealed] = useState(false);
  const credentials =
    state.stage === 'open' && state.recoveryCode ? { serverUrl: state.serverUrl, code: state.recoveryCode } : null;

  const { error, isPending, mutate } = useMutation({
    async mutationFn() {
      if (!isAccessGranted(await deviceAuthentication.authenticate('Show your recovery code'))) return;
      if (!credentials) await session.createRecoveryCode();
      setIsRevealed(true);
    },
  });

  useFocusEffect(useCallback(() => () => setIsRevealed(false), []));

  useEffect(() => {
    if (!isRevealed) return;
    const timer = setTimeout(() => setIsRevealed(false), REVEAL_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isRevealed]);

  return {
    credentials: isRevealed ? credentials : null,
    hasCode: credentials !== null,
    revealCode: () => mutate(),
    isRevealing: isPending,
    error,
  };
}
