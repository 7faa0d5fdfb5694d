import { useEffect, useState } from 'react';
import { useSession } from '../../../context/SessionContext';
import { findRecoveryDetails, type RecoveryCredentials } from '../../../services/session/recoveryCode';
import { useOpenedLink } from './useOpenedLink';

/** The recovery link that the system camera opened. Any app can send one, so it only prefills the form. */
export function useOpenedRecoveryLink(): RecoveryCredentials | null {
  const session = useSession();
  const [credentials, setCredentials] = useState<RecoveryCredentials | null>(null);

  useOpenedLink((url) => {
    const details = findRecoveryDetails(url);
    if (details?.serverUrl) setCredentials({ code: details.code, serverUrl: details.serverUrl });
  });

  // Cleared when a household closes, so that onboarding does not show the code after a wipe.
  useEffect(() => session.state.subscribe((_state, previous) => 'home' in previous && setCredentials(null)), [session]);

  return credentials;
}
