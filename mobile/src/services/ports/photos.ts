import type { PickedFile } from './fileStorage';

export type PhotoSource = 'camera' | 'library';

export interface Photo extends PickedFile {
  width: number;
  height: number;
}

export interface Photos {
  hasCamera(): boolean;
  /** Gives a new JPEG of at most `longestSide` pixels, without the original's location or other metadata. */
  pick(source: PhotoSource, longestSide: number): Promise<Photo | 'cancelled' | 'denied'>;
}
