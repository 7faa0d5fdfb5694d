import { useMutation } from '@tanstack/react-query';
import { LIMITS } from '@twofold/protocol';
import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Notice } from '../../../components/Notice';
import { Row } from '../../../components/Row';
import { Screen } from '../../../components/Screen';
import { useConfirm } from '../../../context/ConfirmContext';
import { usePorts } from '../../../context/PortsContext';
import { useSession, useSessionState } from '../../../context/SessionContext';
import { usePeople } from '../../../hooks/usePeople';
import { useSyncStatus } from '../../../hooks/useSyncStatus';
import { ServerCheck } from '../../onboarding/exports';
import { inviteMessage } from '../inviteMessage';
import { Pair } from './Pair';

const EARLIER_INVITES = {
  none: 'No invite yet',
  expired: 'Last invite expired',
  /** The server made it, but its link never reached this phone. */
  unknown: 'Pending, but its link was lost',
};

export function InviteOffer({ earlier }: { earlier: keyof typeof EARLIER_INVITES }): ReactElement {
  const { sharing } = usePorts();
  const session = useSession();
  const state = useSessionState();
  const hasNeverSynced = useSyncStatus(({ roster }) => roster === null);
  const confirm = useConfirm();
  const { me, byId } = usePeople();
  const invite = useMutation({
    mutationFn: () => session.invite(),
    onSuccess: ({ link }) => sharing.shareText(inviteMessage(link)),
  });
  const formerNames = new Set([...byId.values()].filter(({ id }) => id !== me.id).map((member) => member.displayName));

  async function create(): Promise<void> {
    const isWanted =
      formerNames.size === 0 ||
      (await confirm({
        title: 'Share your history too?',
        message: `Whoever accepts will see everything in this household, including what you shared with ${[...formerNames].join(' and ')}. Delete anything that should stay private first.`,
        confirmLabel: 'Invite anyway',
      }));
    if (isWanted) invite.mutate();
  }

  return (
    <Screen
      title="Invite your partner"
      footer={
        <>
          {invite.error && <Notice variant="error" message={invite.error.message} />}
          <Button icon="user-plus" label="Create invite" busy={invite.isPending} onPress={create} />
        </>
      }
    >
      <Pair title="Room for one more" status={EARLIER_INVITES[earlier]} />
      {hasNeverSynced && state.stage === 'open' && (
        <ServerCheck serverUrl={state.serverUrl} onChange={(serverUrl) => session.changeServer(serverUrl)} />
      )}
      <Card divided>
        <Row icon="send" title="Send a link or show a code" subtitle="Your partner needs no account." />
        <Row
          icon="clock"
          title={`It works once, for ${LIMITS.inviteDays} days`}
          subtitle="You can withdraw it until then."
        />
        <Row icon="users" title="You share as equals" subtitle="Both of you see and change everything." />
      </Card>
    </Screen>
  );
}
