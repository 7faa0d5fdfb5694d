import type { PickedFile } from './fileStorage';

/** The system file picker. No file is read into memory, so size is limited by disk space only. */
export interface FilePicker {
  /** Returns temporary copies of the selected files, or an empty array if the picker was cancelled. */
  pickFiles(options: { allowsMultiple: boolean }): Promise<PickedFile[]>;
  /** Deletes a temporary copy returned by this port or by `Photos`. Never rejects. */
  deletePickedFile(uri: string): Promise<void>;
}
