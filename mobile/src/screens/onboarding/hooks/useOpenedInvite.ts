import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { useSession } from '../../../context/SessionContext';
import { findInviteLink, type InviteLink } from '../../../services/session/inviteLink';
import { useOpenedLink } from './useOpenedLink';

type OpenedInvite = InviteLink | 'damaged' | null;

/** The invite that started the app or was opened since, until it is accepted or set aside. */
export function useOpenedInvite(): [OpenedInvite, (link: OpenedInvite) => void] {
  const session = useSession();
  const [link, setLink] = useState<OpenedInvite>(null);

  useOpenedLink((url) => setLink((current) => findInviteLink(url) ?? current));

  useEffect(() => session.state.subscribe(({ stage }) => stage === 'joining' && setLink(null)), [session]);

  useEffect(() => {
    if (link) Keyboard.dismiss();
  }, [link]);

  return [link, setLink];
}
