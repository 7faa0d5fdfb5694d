import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { useSession } from '../../context/SessionContext';
import type { InviteProblem } from '../../services/session/invitation';
import { MessagePage } from './components/MessagePage';
import { INVITE_PROBLEMS } from './inviteProblems';

export function JoiningScreen({ problem }: { problem: InviteProblem | 'offline' | null }): ReactElement {
  const session = useSession();

  if (problem === null)
    return <MessagePage title="Joining" message="Letting the server know that you have accepted." />;
  if (problem === 'offline') {
    return (
      <MessagePage
        icon="cloud-off"
        title="Not joined yet"
        message="The server did not answer. Twofold tries again when your signal returns, and each time you open it."
      >
        <Button label="Try again" onPress={() => session.start()} />
        <Button variant="plain" label="Cancel joining" onPress={() => session.cancelJoin()} />
      </MessagePage>
    );
  }
  return (
    <MessagePage {...INVITE_PROBLEMS[problem]}>
      <Button label="Close" onPress={() => session.cancelJoin()} />
    </MessagePage>
  );
}
