import { useEffect, useRef, useState } from 'react';
import { failureMessage } from '../../../components/form/failureMessage';
import { usePorts } from '../../../context/PortsContext';
import { useFormats } from '../../../hooks/useFormats';
import { useAreas } from '../../../navigation/AreasContext';
import type { PickedFile } from '../../../services/ports/fileStorage';
import type { Records } from '../../../services/store/records';
import type { ImportPlan } from '../importing/plan';
import { planImport } from '../importing/planImport';

type ImportState =
  | { step: 'pick'; error: string | null }
  | { step: 'read'; progress: number }
  | { step: 'review'; plan: ImportPlan; fileName: string };

interface ImportFile {
  state: ImportState;
  /** Cancelling the picker keeps the current state. Never rejects. */
  chooseFile: () => Promise<void>;
  cancelReading: () => void;
  /** Keeps the file open until `task` settles, even after an unmount. */
  retainFile: (task: Promise<void>) => Promise<void>;
}

/** Picks and reads a file. Its temporary copy is deleted when it is replaced or rejected, and on unmount. */
export function useImportFile(records: Records | null): ImportFile {
  const { clock, filePicker, fileStreams } = usePorts();
  const formats = useFormats();
  const areas = useAreas();
  const [state, setState] = useState<ImportState>({ step: 'pick', error: null });
  const releaseFile = useRef<() => void>(null);
  const retainingTask = useRef(Promise.resolve());
  useEffect(() => () => releaseFile.current?.(), []);

  async function readFile({ uri, name }: PickedFile): Promise<void> {
    releaseFile.current?.();
    setState({ step: 'read', progress: 0 });
    const controller = new AbortController();
    const { signal } = controller;
    const reader = await fileStreams.openReader(uri);
    releaseFile.current = () => {
      releaseFile.current = null;
      controller.abort();
      void Promise.allSettled([retainingTask.current]).then(() => {
        reader.close();
        return filePicker.deletePickedFile(uri);
      });
    };

    const context = { records, formats, zone: clock.timeZone(), kinds: areas.flatMap(({ kinds }) => kinds), signal };
    function onProgress(progress: number): void {
      if (!signal.aborted) setState({ step: 'read', progress });
    }
    try {
      const plan = await planImport(reader, name, { ...context, onProgress });
      if (!signal.aborted) setState({ step: 'review', plan, fileName: name });
    } catch (error) {
      if (!signal.aborted) throw error;
    }
  }

  function resetState(error: string | null): void {
    releaseFile.current?.();
    setState({ step: 'pick', error });
  }

  async function chooseFile(): Promise<void> {
    try {
      const [file] = await filePicker.pickFiles({ allowsMultiple: false });
      if (file) await readFile(file);
    } catch (error) {
      resetState(failureMessage(error));
    }
  }

  return {
    state,
    chooseFile,
    cancelReading: () => resetState(null),
    retainFile: (task) => (retainingTask.current = task),
  };
}
