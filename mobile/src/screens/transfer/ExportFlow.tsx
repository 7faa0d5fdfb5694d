import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { ExportResult } from './components/ExportResult';
import { TransferPage } from './components/TransferPage';
import { TransferProgress } from './components/TransferProgress';
import { useExport } from './hooks/useExport';

/** Needs no `HomeProvider`, because onboarding also shows it. */
export function ExportFlow({ onClose }: { onClose: () => void }): ReactElement {
  const task = useExport();
  const { progress, result, error, startExport, cancelExport } = task;
  if (result) return <ExportResult result={result} task={task} onClose={onClose} />;

  return (
    <TransferPage
      title="Export"
      onClose={onClose}
      footer={
        progress === null ? (
          <>
            {error ? <Notice variant="error" message={error} /> : null}
            <Button key="start" icon="archive" label="Create export" onPress={startExport} />
          </>
        ) : (
          <>
            <TransferProgress label="Packing your household" fraction={progress} />
            <Button variant="plain" label="Cancel" onPress={cancelExport} />
          </>
        )
      }
    >
      <Text tone="muted">Everything in your household as one zip, made on this phone. It works offline too.</Text>
      <Card divided>
        <Row icon="database" title="All your entries" subtitle="Ready to restore into a new household." />
        <Row icon="folder" title="Documents and photos" subtitle="In folders, under their own names." />
        <Row icon="pie-chart" title="Expenses" subtitle="As a spreadsheet (.csv)." />
        <Row icon="calendar" title="Calendar" subtitle="For any calendar app (.ics)." />
      </Card>
      <Notice
        icon="unlock"
        message="The zip is not encrypted. Anyone who has it can read it all, documents included."
      />
    </TransferPage>
  );
}
