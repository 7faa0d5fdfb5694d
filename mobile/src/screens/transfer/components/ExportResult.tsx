import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { usePorts } from '../../../context/PortsContext';
import { counted } from '../../../utils/text';
import { formatFileSize } from '../../documents/exports';
import type { HouseholdExport } from '../exporting/exportHousehold';
import { EntriesCard } from './EntriesCard';
import { SummaryCard } from './SummaryCard';
import { TransferPage } from './TransferPage';

export function ExportResult({ result, onClose }: { result: HouseholdExport; onClose: () => void }): ReactElement {
  const { file, size, missingFiles } = result;
  const { fileSharing, region } = usePorts();
  const sharing = useMutation({ mutationFn: () => fileSharing.shareFile(file) });
  const isComplete = missingFiles.length === 0;

  return (
    <TransferPage
      title="Export"
      onClose={onClose}
      footer={
        <>
          {sharing.isError && (
            <Notice variant="error" message="The export could not be shared. Free up some space and try again." />
          )}
          <Button icon="share" label="Save or send" busy={sharing.isPending} onPress={() => sharing.mutate()} />
          {sharing.isSuccess && <Button variant="tinted" label="I have saved it" onPress={onClose} />}
        </>
      }
    >
      <SummaryCard
        icon={isComplete ? 'check-circle' : 'alert-triangle'}
        title={isComplete ? 'Your export is ready' : `Ready, but without ${counted(missingFiles.length, 'file')}`}
        detail={`${formatFileSize(size, region.locale)} · ${file.name}`}
      />
      <Notice message="Save it somewhere outside Twofold now. It is not kept once you close this page." />
      <EntriesCard
        icon="cloud-off"
        title="Not on this phone yet"
        items={missingFiles}
        describeItem={({ path }) => ({ title: path })}
      />
      {!isComplete && (
        <Notice icon="refresh-cw" message="To include them, open Twofold online on both phones, then export again." />
      )}
    </TransferPage>
  );
}
