const BULLET = /^(?:(?:[•·▢□☐▪◦●✅✔🔸🔹]\uFE0F?|\[ ?\])\s*|[-–*]\s+|-(?=\w))/u;
const STEP_NUMBER = /^(?:step\s*\d{1,2}\b[.:)]?|\d{1,2}[.)、](?!\d)|\d\uFE0F?\u20E3)\s*/i;
/** Stops at the next "((", so that no part of a line is scanned twice. */
const DOUBLED_PARENTHESES = /\(\(((?:(?!\(\().){0,500})\)\)/;
const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;

export function removeListMarker(line: string): string {
  return line.replace(BULLET, '').replace(STEP_NUMBER, '');
}

export function hasStepNumber(line: string): boolean {
  return STEP_NUMBER.test(line);
}

/** Removes what templates add when they join an ingredient's parts: bullets, doubled brackets and stray spaces. */
function cleanIngredient(line: string): string {
  return line.replace(BULLET, '').replaceAll(' ,', ',').replace(DOUBLED_PARENTHESES, '($1)');
}

export function cleanIngredients(lines: readonly string[]): string[] {
  // A lone line may be the whole list, joined by commas.
  const separateLines = lines.length === 1 ? lines.flatMap((line) => line.split(/, (?=[\d¼-¾])/)) : lines;
  return separateLines.map(cleanIngredient).filter((line) => LETTER_OR_DIGIT.test(line));
}

/** Splits "1. Chop. 2. Fry." at its numbers, which must count up from 1. */
function splitNumberedSteps(text: string): string[] {
  const startIndexes: number[] = [];
  for (const match of text.matchAll(/(?<=^|\s|\D[.。])(\d{1,2})[.)、](?!\d)/g)) {
    if (Number(match[1]) === startIndexes.length + 1) startIndexes.push(match.index);
  }
  return startIndexes[0] === 0
    ? startIndexes.map((start, index) => text.slice(start, startIndexes[index + 1]))
    : [text];
}

/** Removes the steps' own numbers, because the app numbers them. */
export function cleanSteps(lines: readonly string[]): string[] {
  const separateLines = lines.length === 1 ? lines.flatMap(splitNumberedSteps) : lines;
  return separateLines.map((line) => line.replace(STEP_NUMBER, '').trim()).filter((line) => LETTER_OR_DIGIT.test(line));
}
