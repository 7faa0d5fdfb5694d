import { useEffect, useState } from 'react';
import type { Barcode } from '../rules/barcodeFormats';
import type { BarcodeMatrix } from '../rules/barcodePath';

type MatrixState = BarcodeMatrix | 'loading' | 'failed';

/** Encodes `barcode`. The encoder is loaded on first use, which keeps it out of the app's start-up time. */
export function useBarcodeMatrix({ format, value, encoding }: Barcode): MatrixState {
  const [state, setState] = useState<MatrixState>('loading');

  useEffect(() => {
    let isCurrent = true;
    void import('../rules/encodeBarcode')
      .then(({ encodeBarcode }) => encodeBarcode({ format, value, encoding }))
      .catch(() => 'failed' as const)
      .then((result) => isCurrent && setState(result));
    return () => {
      isCurrent = false;
    };
  }, [format, value, encoding]);

  return state;
}
