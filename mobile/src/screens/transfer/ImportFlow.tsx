import type { ReactElement, ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useSession } from '../../context/SessionContext';
import type { Records } from '../../services/store/records';
import { CalendarReview } from './components/CalendarReview';
import { CardsReview } from './components/CardsReview';
import { ImportSources } from './components/ImportSources';
import { RestoreReview } from './components/RestoreReview';
import { TransferPage } from './components/TransferPage';
import { TransferProgress } from './components/TransferProgress';
import { useImportFile } from './hooks/useImportFile';

interface ImportFlowProps {
  /** Null during onboarding. */
  records: Records | null;
  /** The server on which a restored household is registered. */
  serverUrl: string;
  /** The control that changes `serverUrl`. */
  serverField?: ReactNode;
  onClose: () => void;
}

/** Pick, review and confirm, for every type of file. */
export function ImportFlow({ records, serverUrl, serverField, onClose }: ImportFlowProps): ReactElement {
  const session = useSession();
  const { state, chooseFile, cancelReading, retainFile } = useImportFile(records);

  if (state.step === 'review') {
    const { plan, fileName } = state;
    const reviewProps = { fileName, onChooseFile: chooseFile, onClose };
    if (plan.type === 'calendar') return <CalendarReview {...reviewProps} plan={plan} />;
    if (plan.type === 'cards') return <CardsReview {...reviewProps} plan={plan} />;
    const { copyContents } = plan.archive;
    return (
      <RestoreReview
        {...reviewProps}
        plan={plan}
        serverField={serverField}
        onRestore={(memberId) => retainFile(session.restore({ serverUrl, memberId, copyContents }))}
      />
    );
  }

  return (
    <TransferPage
      title={records ? 'Import' : 'Restore an export'}
      onClose={onClose}
      footer={
        state.step === 'pick' ? (
          <>
            {state.error ? <Notice variant="error" message={state.error} /> : null}
            <Button key="choose" icon="file-plus" label="Choose a file" onPress={chooseFile} />
          </>
        ) : (
          <>
            <TransferProgress label="Checking the file" fraction={state.progress} />
            <Button variant="plain" label="Cancel" onPress={cancelReading} />
          </>
        )
      }
    >
      <ImportSources hasHousehold={records !== null} />
    </TransferPage>
  );
}
