import { text } from 'node:stream/consumers';
import { z } from 'zod';
import { readCalendar } from './calendar';
import { readReceipt } from './receipt';
import { readRecipe } from './recipe';

type Reader = (input: unknown) => object | null | Promise<object>;

const READERS: Record<string, Reader> = {
  calendar: readCalendar,
  receipt: readReceipt,
  recipe: readRecipe,
};

/** An invalid line gives `null` and exit code 1, so that output lines stay aligned with input lines. */
async function runReader(reader: Reader, line: string, lineNumber: number): Promise<object | null> {
  try {
    return await reader(JSON.parse(line));
  } catch (error) {
    console.error(`Line ${lineNumber}: ${error instanceof z.ZodError ? z.prettifyError(error) : String(error)}`);
    process.exitCode = 1;
    return null;
  }
}

async function main(kind = ''): Promise<void> {
  const reader = READERS[kind];
  if (!reader) {
    console.error(`Usage: npm run -s read -- ${Object.keys(READERS).join('|')} < input.jsonl`);
    process.exitCode = 2;
    return;
  }

  for (const [index, line] of (await text(process.stdin)).split('\n').entries()) {
    if (line.trim()) console.log(JSON.stringify(await runReader(reader, line, index + 1)));
  }
}

void main(process.argv[2]);
