import { useRef, useState } from 'react';
import { failureMessage } from '../../../components/form/failureMessage';
import { usePorts } from '../../../context/PortsContext';
import type { PickedFile } from '../../../services/ports/fileStorage';
import type { PhotoSource } from '../../../services/ports/photos';
import { useDocumentLock } from '../lock/useDocumentLock';

export type FileSource = PhotoSource | 'files';

export interface FileIntake {
  /** Opens the picker for `source` and passes each selected file to `onFile`. Never rejects. */
  pickFrom: (source: FileSource) => Promise<void>;
  isBusy: boolean;
  deniedSource: PhotoSource | null;
  /** User-facing, one for each file that failed. */
  errorMessages: readonly string[];
  clearErrors: () => void;
}

/** About 240 dpi for an A4 page. */
const PHOTO_LONGEST_SIDE_PX = 2800;

/** Runs the pickers without engaging the lock, and deletes their temporary copies once `onFile` has settled. */
export function useFileIntake(onFile: (file: PickedFile) => Promise<void>): FileIntake {
  const { filePicker, photos } = usePorts();
  const lock = useDocumentLock();
  const isRunning = useRef(false);
  const [isBusy, setIsBusy] = useState(false);
  const [deniedSource, setDeniedSource] = useState<PhotoSource | null>(null);
  const [errorMessages, setErrorMessages] = useState<readonly string[]>([]);

  function clearErrors(): void {
    setDeniedSource(null);
    setErrorMessages([]);
  }

  function reportError(error: unknown): void {
    setErrorMessages((messages) => [...messages, failureMessage(error)]);
  }

  async function openPicker(source: FileSource): Promise<PickedFile[]> {
    if (source === 'files') return filePicker.pickFiles({ allowsMultiple: true });
    const photo = await photos.pick(source, PHOTO_LONGEST_SIDE_PX);
    if (photo === 'denied') setDeniedSource(source);
    return typeof photo === 'string' ? [] : [photo];
  }

  async function pickFrom(source: FileSource): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsBusy(true);
    clearErrors();
    try {
      for (const file of await lock.runSystemUi(() => openPicker(source))) {
        await onFile(file).catch(reportError);
        await filePicker.deletePickedFile(file.uri);
      }
    } catch {
      setErrorMessages([`That ${source === 'files' ? 'file' : 'photo'} could not be read. Try again.`]);
    }
    isRunning.current = false;
    setIsBusy(false);
  }

  return { pickFrom, isBusy, deniedSource, errorMessages, clearErrors };
}
