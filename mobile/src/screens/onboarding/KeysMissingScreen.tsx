import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { useSession } from '../../context/SessionContext';
import { MessagePage } from './components/MessagePage';
import { StartAfreshButton } from './components/StartAfreshButton';

export function KeysMissingScreen(): ReactElement {
  const session = useSession();
  return (
    <MessagePage
      icon="key"
      title="Your keys are missing"
      message="This phone holds a household but not the keys to it, as can happen after restoring a backup. Nothing has been erased."
    >
      <Button label="Try again" onPress={() => session.start()} />
      <StartAfreshButton loss="This phone’s copy of the household will be erased for good. Your partner’s phone keeps its own." />
    </MessagePage>
  );
}
