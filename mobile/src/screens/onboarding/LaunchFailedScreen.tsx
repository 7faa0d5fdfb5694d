import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { useSession } from '../../context/SessionContext';
import { SavedByNewerApp } from '../../services/store/format';
import { MessagePage } from './components/MessagePage';

const ADVICE =
  'This phone’s storage could not be read or written. Make sure that it is unlocked and has some free space, then try again. If that does not help, close Twofold fully and open it again.';

export function LaunchFailedScreen({ error }: { error: unknown }): ReactElement {
  const session = useSession();
  return (
    <MessagePage
      icon="alert-triangle"
      title="Twofold could not open"
      message={error instanceof SavedByNewerApp ? error.message : ADVICE}
    >
      <Button label="Try again" onPress={() => session.start()} />
    </MessagePage>
  );
}
