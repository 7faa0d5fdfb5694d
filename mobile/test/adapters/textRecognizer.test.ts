import { recognizeText } from 'expo-mlkit-ocr';
import { textRecognizer } from '../../adapters/textRecognizer';

const IMAGE_URI = 'file:///cache/receipt.jpg';
const box = { x: 10, y: 20, width: 100, height: 16 };

function mockBlocks(...linesByBlock) {
  jest.mocked(recognizeText).mockResolvedValue({ blocks: linesByBlock.map((lines) => ({ lines })) });
}

test('flattens the lines of all blocks', async () => {
  mockBlocks([{ text: 'TOTAL', boundingBox: box }], [{ text: '23.40', boundingBox: { ...box, x: 300 } }]);

  expect(await textRecognizer.recognizeLines(IMAGE_URI)).toEqual([
    { text: 'TOTAL', box },
    { text: '23.40', box: { ...box, x: 300 } },
  ]);
});

test('omits a line whose boundingBox is empty', async () => {
  mockBlocks([{ text: 'TOTAL', boundingBox: {} }]);

  expect(await textRecognizer.recognizeLines(IMAGE_URI)).toEqual([]);
});
