import type { RecognizedLine, TextRecognizer } from '@twofold/mobile/src/services/ports/textRecognizer';
import { createWorker, OEM, type Line } from 'tesseract.js';

// `commands/copyTesseractFiles.ts` fills this directory. Each path defaults to a CDN when it is omitted.
const BASE_PATH = '/tesseract';
const WORKER_OPTIONS = {
  workerPath: `${BASE_PATH}/worker.min.js`,
  corePath: BASE_PATH,
  langPath: BASE_PATH,
  cacheMethod: 'none',
};
const ENGINE_PARAMETERS = {
  // Diagnostics would otherwise be logged as console errors.
  debug_file: '/dev/null',
  // Sauvola's local threshold, because a photo is unevenly lit.
  thresholding_method: '2',
};

// Tesseract reads paper edges and table texture as text, with a confidence (0–100) below this.
const MIN_LINE_CONFIDENCE = 50;

export const tesseractRecognizer: TextRecognizer = {
  async recognizeLines(imageUri) {
    const worker = await createWorker('eng', OEM.LSTM_ONLY, WORKER_OPTIONS);
    try {
      await worker.setParameters(ENGINE_PARAMETERS);
      const { data } = await worker.recognize(imageUri, { rotateAuto: true }, { blocks: true });
      const paragraphs = (data.blocks ?? []).flatMap((block) => block.paragraphs);
      const lines = paragraphs.flatMap((paragraph) => paragraph.lines);
      return lines.filter(({ confidence }) => confidence >= MIN_LINE_CONFIDENCE).map(convertLine);
    } finally {
      await worker.terminate();
    }
  },
};

function convertLine({ text, bbox: { x0, y0, x1, y1 } }: Line): RecognizedLine {
  return { text: text.trim(), box: { x: x0, y: y0, width: x1 - x0, height: y1 - y0 } };
}
