import type { ReactElement } from 'react';
import { TransferProgress } from '../transfer/exports';
import { MessagePage } from './components/MessagePage';

export function RestoringScreen({ progress }: { progress: number }): ReactElement {
  return (
    <MessagePage title="Restoring your household" message="Keep Twofold open until it has finished.">
      <TransferProgress label="Unpacking" fraction={progress} />
    </MessagePage>
  );
}
