import type { BoundingBox, RecognizedLine } from '../../../services/ports/textRecognizer';

/** About seven degrees each way, in steps of a quarter of a degree. */
const SLOPE_STEP = 0.004;
const SLOPE_STEP_COUNT = 30;

/** The height at which a baseline with `slope` through the centre of `box` meets the image's left edge. */
function getIntercept(box: BoundingBox, slope: number): number {
  return box.y + box.height / 2 - slope * (box.x + box.width / 2);
}

function getMedian(values: readonly number[]): number {
  return [...values].sort((a, b) => a - b)[Math.floor(values.length / 2)] ?? 0;
}

function isSideBySide(a: BoundingBox, b: BoundingBox): boolean {
  const overlap = Math.min(a.x + a.width, b.x + b.width) - Math.max(a.x, b.x);
  return overlap < Math.min(a.width, b.width) / 2;
}

function groupAtSlope(lines: readonly RecognizedLine[], slope: number, textHeight: number): RecognizedLine[][] {
  const rows: RecognizedLine[][] = [];
  for (const line of [...lines].sort((a, b) => getIntercept(a.box, slope) - getIntercept(b.box, slope))) {
    const row = rows.at(-1);
    const isSameRow = row?.every(
      ({ box }) =>
        isSideBySide(box, line.box) && getIntercept(line.box, slope) - getIntercept(box, slope) < 0.65 * textHeight,
    );
    if (row && isSameRow) row.push(line);
    else rows.push([line]);
  }
  return rows;
}

/** An upright box around tilted text grows taller with its width. That gives the tilt's size, but not its sign. */
function estimateTilt(boxes: readonly BoundingBox[]): number {
  const byWidth = [...boxes].sort((a, b) => a.width - b.width);
  const sampleSize = Math.ceil(boxes.length / 3);
  const [narrow, wide] = [byWidth.slice(0, sampleSize), byWidth.slice(-sampleSize)];
  const getGrowth = (side: 'width' | 'height'): number =>
    getMedian(wide.map((box) => box[side])) - getMedian(narrow.map((box) => box[side]));
  return Math.max(0, getGrowth('height')) / Math.max(1, getGrowth('width'));
}

/** How closely neighbouring boxes line up at `slope`: 1 for each exact pair. */
function scoreAlignment(boxes: readonly BoundingBox[], slope: number, textHeight: number): number {
  const intercepts = boxes.map((box) => getIntercept(box, slope)).sort((a, b) => a - b);
  const gaps = intercepts.map((intercept, index) => intercept - (intercepts[index - 1] ?? -Infinity));
  return gaps.reduce((sum, gap) => sum + Math.max(0, 1 - gap / (0.4 * textHeight)), 0);
}

/** Rebuilds the printed rows from top to bottom, allowing for a photo taken at a slight angle. */
export function buildRows(lines: readonly RecognizedLine[]): string[][] {
  const boxes = lines.map(({ box }) => box);
  const tilt = estimateTilt(boxes);
  const textHeight = Math.max(1, getMedian(boxes.map(({ width, height }) => height - tilt * width)));

  let best = { slope: 0, score: -Infinity };
  for (let step = -SLOPE_STEP_COUNT; step <= SLOPE_STEP_COUNT; step++) {
    const slope = step * SLOPE_STEP;
    // A slope that shifts the amounts by one whole row aligns well too, but it contradicts `tilt`.
    const plausibility = 1 - 6 * Math.abs(Math.abs(slope) - tilt) - 2 * Math.abs(slope);
    const score = (1 + scoreAlignment(boxes, slope, textHeight)) * plausibility;
    if (score > best.score) best = { slope, score };
  }

  return groupAtSlope(lines, best.slope, textHeight).map((row) =>
    row.sort((a, b) => a.box.x - b.box.x).map(({ text }) => text),
  );
}
