import { useEffect, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { usePorts } from '../../../context/PortsContext';
import { counted } from '../../../utils/text';
import { formatFileSize } from '../../documents/exports';
import type { HouseholdExport } from '../exporting/exportHousehold';
import { isDocumentPath } from '../exporting/fileLocations';
import type { ExportTask } from '../hooks/useExport';
import { EntriesCard } from './EntriesCard';
import { SummaryCard } from './SummaryCard';
import { TransferPage } from './TransferPage';

interface ExportResultProps {
  result: HouseholdExport;
  task: ExportTask;
  onClose: () => void;
}

/** The name of a missing document is protected like the Documents screen. */
export function ExportResult({ result, task, onClose }: ExportResultProps): ReactElement {
  const { file, size, missingFiles, hasMissingRecords } = result;
  const { region, screenProtection } = usePorts();
  const isComplete = missingFiles.length === 0 && !hasMissingRecords;
  const missingContent = [
    hasMissingRecords && 'some damaged entries',
    missingFiles.length > 0 && counted(missingFiles.length, 'file'),
  ];
  const hasMissingDocument = missingFiles.some(({ path }) => isDocumentPath(path));

  useEffect(() => {
    if (!hasMissingDocument) return;
    void screenProtection.setEnabled(true);
    return () => void screenProtection.setEnabled(false);
  }, [hasMissingDocument, screenProtection]);

  return (
    <TransferPage
      title="Export"
      onClose={onClose}
      footer={
        <>
          {task.error ? <Notice variant="error" message={task.error} /> : null}
          <Button icon="share" label="Save or send" onPress={task.shareExport} />
          {task.isShared && <Button variant="tinted" label="I have saved it" onPress={onClose} />}
        </>
      }
    >
      <SummaryCard
        icon={isComplete ? 'check-circle' : 'alert-triangle'}
        title={
          isComplete ? 'Your export is ready' : `Ready, but without ${missingContent.filter(Boolean).join(' and ')}`
        }
        detail={`${formatFileSize(size, region.locale)} · ${file.name}`}
      />
      <Notice message="Save it somewhere outside Twofold now. It is not kept once you close this page." />
      <EntriesCard
        icon="cloud-off"
        title="Not on this phone yet"
        items={missingFiles}
        describeItem={({ path }) => ({ title: isDocumentPath(path) && !task.hasDocumentAccess ? 'A document' : path })}
      />
      {!isComplete && (
        <Notice icon="refresh-cw" message="To include them, open Twofold online on both phones, then export again." />
      )}
    </TransferPage>
  );
}
