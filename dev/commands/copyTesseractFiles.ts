import { cpSync } from 'node:fs';
import { basename, join } from 'node:path';
import { repositoryRoot } from '../environment';

// tesseract.js loads these by URL. Expo serves and exports `public`, so the preview needs no CDN.
const OUTPUT_DIRECTORY = join(repositoryRoot, 'dev/public/tesseract');
const MODULE_PATHS = [
  'tesseract.js/dist/worker.min.js',
  'tesseract.js-core/tesseract-core-lstm.wasm.js',
  'tesseract.js-core/tesseract-core-simd-lstm.wasm.js',
  'tesseract.js-core/tesseract-core-relaxedsimd-lstm.wasm.js',
  '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz',
];

for (const modulePath of MODULE_PATHS)
  cpSync(require.resolve(modulePath), join(OUTPUT_DIRECTORY, basename(modulePath)));
