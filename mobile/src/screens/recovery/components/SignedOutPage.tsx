import type { ReactElement } from 'react';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { EraseCopyButton } from '../../onboarding/exports';

/** `hasMoved`: the key was rejected while this page was open. Otherwise this phone may hold the only copy. */
export function SignedOutPage({ hasMoved }: { hasMoved: boolean }): ReactElement {
  return (
    <Screen title="New phone" footer={hasMoved ? <EraseCopyButton /> : null}>
      {hasMoved ? (
        <EmptyState
          icon="log-out"
          message="This phone is signed out. Once the new one shows your household, you can erase this copy."
        />
      ) : (
        <EmptyState
          icon="key"
          message="Reconnect this phone first, so that the server has everything for the new one."
        />
      )}
    </Screen>
  );
}
