import { useEffect, useRef, useState } from 'react';
import { failureMessage } from '../../../components/form/failureMessage';
import { usePorts } from '../../../context/PortsContext';
import { useSession } from '../../../context/SessionContext';
import { exportHousehold, type HouseholdExport } from '../exporting/exportHousehold';
import { openExportSource } from '../exporting/exportSource';
import { useDocumentAccess } from './useDocumentAccess';

export interface ExportTask {
  /** From 0 to 1 while the zip is being written. */
  progress: number | null;
  result: HouseholdExport | null;
  error: string | null;
  /** Never rejects. */
  startExport: () => Promise<void>;
  cancelExport: () => void;
  /** Opens the share sheet for `result`. Authenticates again if the app has been in the background. Never rejects. */
  shareExport: () => Promise<void>;
  isShared: boolean;
  hasDocumentAccess: boolean;
}

/** Unmounting aborts the export and deletes the zip, which is not encrypted. */
export function useExport(): ExportTask {
  const ports = usePorts();
  const session = useSession();
  const [progress, setProgress] = useState<number | null>(null);
  const [result, setResult] = useState<HouseholdExport | null>(null);
  const [error, setError] = useState<string | null>(null);
  const [isShared, setIsShared] = useState(false);
  const { hasAccess, requestAccess } = useDocumentAccess('Unlock to export your household');
  const controller = useRef<AbortController>(null);
  useEffect(() => () => controller.current?.abort(), []);
  useEffect(() => result?.dispose, [result]);

  async function startExport(): Promise<void> {
    controller.current = new AbortController();
    const { signal } = controller.current;
    function onProgress(fraction: number | null): void {
      if (!signal.aborted) setProgress(fraction);
    }

    setError(null);
    try {
      if (!(await requestAccess())) return;
      onProgress(0);
      const source = await openExportSource(session, ports);
      const exported = await exportHousehold(source, ports, { onProgress, signal });
      if (signal.aborted) exported.dispose();
      else setResult(exported);
    } catch (cause) {
      if (!signal.aborted) setError(failureMessage(cause));
    }
    onProgress(null);
  }

  function cancelExport(): void {
    controller.current?.abort();
    setProgress(null);
  }

  async function shareExport(): Promise<void> {
    setError(null);
    try {
      if (!result || !(await requestAccess())) return;
    } catch (cause) {
      return setError(failureMessage(cause));
    }
    await ports.fileSharing.shareFile(result.file).then(
      () => setIsShared(true),
      () => setError('The export could not be shared. Free up some space and try again.'),
    );
  }

  return { progress, result, error, startExport, cancelExport, shareExport, isShared, hasDocumentAccess: hasAccess };
}
