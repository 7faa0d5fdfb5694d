import { useMutation } from '@tanstack/react-query';
import { LIMITS } from '@twofold/protocol';
import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { MemberChoice } from '../../../components/MemberChoice';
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
  unknown: 'Invite link lost',
};

const NEW_MEMBER = 'new';

export function InviteOffer({ earlier }: { earlier: keyof typeof EARLIER_INVITES }): ReactElement {
  const { sharing } = usePorts();
  const session = useSession();
  const state = useSessionState();
  const hasNeverSynced = useSyncStatus(({ roster }) => roster === null);
  const confirm = useConfirm();
  const { me, byId } = usePeople();
  const [inviteeId, setInviteeId] = useState(NEW_MEMBER);
  const invite = useMutation({
    mutationFn: () => session.invite(inviteeId === NEW_MEMBER ? undefined : inviteeId),
    onSuccess: ({ link }) => sharing.shareText(inviteMessage(link)),
  });
  const formerMembers = [...byId.values()].filter(({ id }) => id !== me.id);

  async function createInvite(): Promise<void> {
    const otherNames = new Set(formerMembers.filter(({ id }) => id !== inviteeId).map((member) => member.displayName));
    const isConfirmed =
      otherNames.size === 0 ||
      (await confirm({
        title: 'Share your history too?',
        message: `Whoever accepts will see everything in this household, including what you shared with ${[...otherNames].join(' and ')}. Delete anything that should stay private first. To invite ${[...otherNames].join(' or ')} back instead, cancel and choose their name.`,
        confirmLabel: 'Invite anyway',
      }));
    if (isConfirmed) invite.mutate();
  }

  return (
    <Screen
      title="Invite"
      footer={
        <>
          {invite.error && <Notice variant="error" message={invite.error.message} />}
          <Button icon="user-plus" label="Create invite" busy={invite.isPending} onPress={createInvite} />
        </>
      }
    >
      <Pair title="Room for one more" status={EARLIER_INVITES[earlier]} />
      {formerMembers.length > 0 && (
        <MemberChoice
          label="Who are you inviting?"
          hint="Someone who comes back gets their tasks, events and balance back. Someone new starts afresh."
          members={formerMembers}
          otherOption={{ value: NEW_MEMBER, label: 'Someone new', icon: 'user-plus' }}
          value={inviteeId}
          onChange={setInviteeId}
        />
      )}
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
