import type { ComponentType } from 'react';

export type Symbology =
  | 'aztec'
  | 'codabar'
  | 'code39'
  | 'code93'
  | 'code128'
  | 'datamatrix'
  | 'ean8'
  | 'ean13'
  | 'itf14'
  | 'pdf417'
  | 'qr'
  | 'upc_a'
  | 'upc_e';

export interface ScannedCode {
  symbology: Symbology;
  /** A GS1-128 is a `code128` whose value starts with `]C1`, on platforms that report the difference. */
  value: string;
}

export interface ViewfinderProps {
  symbologies: readonly Symbology[];
  /** Called again and again while a code is in view. */
  onScan: (code: ScannedCode) => void;
}

export interface CodeScanner {
  /** Asks for the camera if it has to, and says whether it may be used. */
  requestAccess(): Promise<boolean>;
  /** The live camera, filling its parent. */
  Viewfinder: ComponentType<ViewfinderProps>;
  /** Returns the first code of one of `symbologies` in the local image at `uri`, or null. */
  scanImage(uri: string, symbologies: readonly Symbology[]): Promise<ScannedCode | null>;
  /** True if `scanImage` detects no symbology other than QR. */
  isImageScanQrOnly: boolean;
}
