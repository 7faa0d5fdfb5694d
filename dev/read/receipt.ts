import { parseReceipt } from '@twofold/mobile/src/screens/budget/reader/parseReceipt';
import { z } from 'zod';

const boxSchema = z.object({ x: z.number(), y: z.number(), width: z.number(), height: z.number() });
const inputSchema = z.object({ lines: z.array(z.object({ text: z.string(), box: boxSchema })), locale: z.string() });

export function readReceipt(input: unknown): object {
  const { lines, locale } = inputSchema.parse(input);
  return parseReceipt(lines, { locale, today: new Date().toISOString().slice(0, 10) });
}
