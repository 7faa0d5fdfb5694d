import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { useSession } from '../../../context/SessionContext';
import type { Invitation } from '../../../services/session/invitation';
import { InviterCard } from './InviterCard';
import { StepPage } from './StepPage';

/** Accepts an invite to the household that this phone already holds. */
export function RejoinPage({ invitation, onClose }: { invitation: Invitation; onClose: () => void }): ReactElement {
  const session = useSession();
  const { error, isPending, mutate } = useMutation({ mutationFn: () => session.rejoin(invitation) });

  return (
    <StepPage
      title={`Rejoin ${invitation.householdName}`}
      lead="This is the household on this phone, and you come back as yourself."
      onBack={onClose}
      footer={
        <>
          {error && <Notice variant="error" message={error.message} />}
          <Button label="Rejoin and merge" busy={isPending} onPress={() => mutate()} />
        </>
      }
    >
      <InviterCard invitation={invitation} />
      <Notice icon="git-merge" message="What is on this phone is merged with what is on theirs. Nothing is erased." />
    </StepPage>
  );
}
