import type { TextRecognizer } from '@twofold/mobile/src/services/ports/textRecognizer';

export const GROCER_RECEIPT_TEXT = 'Grocer\n05.03.2024\nTOTAL 23.40';

const CHARACTER_WIDTH = 12;
const LINE_HEIGHT = 20;
const LINE_SPACING = 30;

/** Returns the lines of `fixedText` from top to bottom, whatever the image. */
export function createFixedTextRecognizer(fixedText: string): TextRecognizer {
  const lines = fixedText
    .split('\n')
    .filter((text) => text !== '')
    .map((text, index) => ({
      text,
      box: { x: 0, y: index * LINE_SPACING, width: text.length * CHARACTER_WIDTH, height: LINE_HEIGHT },
    }));
  return { recognizeLines: () => Promise.resolve(lines) };
}
