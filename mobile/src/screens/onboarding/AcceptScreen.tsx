import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { useSession, useSessionState } from '../../context/SessionContext';
import type { InviteLink } from '../../services/session/inviteLink';
import { AcceptForm } from './components/AcceptForm';
import { MessagePage, type Message } from './components/MessagePage';
import { RejoinPage } from './components/RejoinPage';
import { useSystemBack } from './hooks/useSystemBack';
import { INVITE_PROBLEMS } from './inviteProblems';
import { stakeOf } from './stake';

interface AcceptScreenProps {
  link: InviteLink | 'damaged';
  onClose: () => void;
}

const NO_ANSWER: Message = {
  icon: 'cloud-off',
  title: 'The invite could not be opened',
  message: 'Its server did not answer. Check your connection and try again.',
};

const ALREADY_SHARING: Message = {
  icon: 'users',
  title: 'You already share a household',
  message: 'To join another, first leave yours or stop sharing it in Settings. Then open this link again.',
};

export function AcceptScreen({ link, onClose }: AcceptScreenProps): ReactElement {
  const session = useSession();
  const stake = stakeOf(useSessionState());
  const { data, isError, refetch } = useQuery({
    queryKey: ['invitation', link],
    queryFn: () => (link === 'damaged' ? link : session.readInvite(link)),
    staleTime: Infinity,
    gcTime: 0,
  });
  useSystemBack(onClose);

  if (isError) {
    return (
      <MessagePage {...NO_ANSWER}>
        <Button label="Try again" onPress={() => refetch()} />
        <Button variant="plain" label="Close" onPress={onClose} />
      </MessagePage>
    );
  }
  if (!data) {
    return (
      <MessagePage title="Opening your invite" message="This only takes a moment.">
        <Button variant="plain" label="Cancel" onPress={onClose} />
      </MessagePage>
    );
  }
  if (typeof data !== 'string' && session.findLocalMemberId(data)) {
    return <RejoinPage key={data.token} invitation={data} onClose={onClose} />;
  }
  if (typeof data === 'string' || stake === 'partner') {
    return (
      <MessagePage {...(typeof data === 'string' ? INVITE_PROBLEMS[data] : ALREADY_SHARING)}>
        <Button label="Close" onPress={onClose} />
      </MessagePage>
    );
  }
  return <AcceptForm key={data.token} invitation={data} isReplacing={stake === 'content'} onClose={onClose} />;
}
