import type { TextRecognizer } from '@twofold/mobile/src/services/ports/textRecognizer';
import type { Device, Setting } from '../../device/device';
import { createFixedTextRecognizer } from '../fixedTextRecognizer';
import { tesseractRecognizer } from './tesseractRecognizer';

/** Unless null, this text is returned for every image and Tesseract does not run. */
export const fixedRecognizedText: Setting<string | null> = { name: 'fixedRecognizedText', initial: null };

export function createBrowserTextRecognizer(device: Device): TextRecognizer {
  return {
    recognizeLines(imageUri) {
      const fixedText = device.get(fixedRecognizedText);
      const recognizer = fixedText === null ? tesseractRecognizer : createFixedTextRecognizer(fixedText);
      return recognizer.recognizeLines(imageUri);
    },
  };
}
