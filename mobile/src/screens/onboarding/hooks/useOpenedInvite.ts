import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { usePorts } from '../../../context/PortsContext';
import { useSession } from '../../../context/SessionContext';
import { findInviteLink, type InviteLink } from '../../../services/session/inviteLink';

type OpenedInvite = InviteLink | 'damaged' | null;

/** The invite that started the app or was opened since, until it is accepted or set aside. */
export function useOpenedInvite(): [OpenedInvite, (link: OpenedInvite) => void] {
  const { links } = usePorts();
  const session = useSession();
  const [link, setLink] = useState<OpenedInvite>(null);

  useEffect(() => {
    const take = (url: string | null): void => setLink((current) => findInviteLink(url ?? '') ?? current);
    void links.initial().then(take);
    return links.onOpen(take);
  }, [links]);

  useEffect(() => session.state.subscribe(({ stage }) => stage === 'joining' && setLink(null)), [session]);

  useEffect(() => {
    if (link) Keyboard.dismiss();
  }, [link]);

  return [link, setLink];
}
