import { useEffect, useState } from 'react';
import { usePorts } from '../../../context/PortsContext';
import { useToday } from '../../../hooks/useToday';
import type { Photo } from '../../../services/ports/photos';
import { parseReceipt } from '../reader/parseReceipt';

export type ScannedReceipt = ReturnType<typeof parseReceipt> & { photo: Photo };

type ScanState = { status: 'idle' | 'recognizing' | 'unreadable' } | { status: 'recognized'; receipt: ScannedReceipt };

/** The picked photo is deleted when it is replaced or the screen closes. Attaching it stores a copy first. */
export function useReceiptScan(): { state: ScanState; scanPhoto: (photo: Photo) => Promise<void> } {
  const { filePicker, region, textRecognizer } = usePorts();
  const today = useToday();
  const [state, setState] = useState<ScanState>({ status: 'idle' });
  const [photoUri, setPhotoUri] = useState<string | null>(null);

  useEffect(() => {
    if (photoUri === null) return;
    return () => void filePicker.deletePickedFile(photoUri);
  }, [filePicker, photoUri]);

  async function scanPhoto(photo: Photo): Promise<void> {
    setPhotoUri(photo.uri);
    setState({ status: 'recognizing' });
    // A recogniser failure has the same remedy as a photo without text: another photo, or manual entry.
    const lines = await textRecognizer.recognizeLines(photo.uri).catch(() => []);
    const fields = parseReceipt(lines, { locale: region.locale, today });
    const isReadable = fields.totalMinor !== null || fields.date !== null;
    setState(isReadable ? { status: 'recognized', receipt: { ...fields, photo } } : { status: 'unreadable' });
  }

  return { state, scanPhoto };
}
