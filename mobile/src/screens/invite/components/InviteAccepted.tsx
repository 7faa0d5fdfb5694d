import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { Screen } from '../../../components/Screen';
import { usePeople } from '../../../hooks/usePeople';
import { useNavigate } from '../../../navigation/useNavigate';
import { Pair } from './Pair';

/** Seen only by an owner who had the invite open when it was accepted. */
export function InviteAccepted(): ReactElement {
  const { partner } = usePeople();
  const { back } = useNavigate();
  return (
    <Screen title="Your household" footer={<Button label="Done" onPress={back} />}>
      <Pair title={`${partner?.displayName ?? 'Your partner'} has joined`} status="Accepted" />
    </Screen>
  );
}
