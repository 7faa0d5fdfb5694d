import { recognizeText } from 'expo-mlkit-ocr';
import type { TextRecognizer } from '../src/services/ports/textRecognizer';

/** Apple Vision on iOS and ML Kit's bundled Latin model on Android. Both report pixels from the top left corner. */
export const textRecognizer: TextRecognizer = {
  async recognizeLines(imageUri) {
    const { blocks } = await recognizeText(imageUri);
    const lines = blocks.flatMap((block) => block.lines).map(({ text, boundingBox }) => ({ text, box: boundingBox }));
    // Contrary to the library's types, Android returns `{}` for a line that has no bounding box.
    return lines.filter(({ box }) => Number.isFinite(box.height));
  },
};
