import type { BarcodeShape } from './barcodeFormats';

export interface BarcodeMatrix {
  shape: BarcodeShape;
  columnCount: number;
  /** Row-major; true is black. A linear code has one row. */
  modules: readonly boolean[];
}

export interface Size {
  width: number;
  height: number;
}

export interface Rectangle extends Size {
  x: number;
  y: number;
}

/** In modules: the largest that any format of the shape requires (EAN-13, PDF417, QR). */
const QUIET_ZONES: Record<BarcodeShape, number> = { linear: 11, stacked: 2, square: 4 };
const STACKED_ROW_MODULES = 3;
const LINEAR_HEIGHT_FRACTION = 0.8;

/** Returns the black rectangles of `matrix`, centred in `canvas` with its quiet zone. All values are physical pixels. */
export function calculateBarcodeRectangles(matrix: BarcodeMatrix, canvas: Size): Rectangle[] {
  const { columnCount, modules } = matrix;
  const moduleSize = calculateModuleSize(matrix, canvas);
  const left = Math.floor((canvas.width - columnCount * moduleSize.width) / 2);
  const top = Math.floor((canvas.height - (modules.length / columnCount) * moduleSize.height) / 2);

  const rectangles: Rectangle[] = [];
  modules.forEach((isBlack, index) => {
    if (!isBlack) return;
    const column = index % columnCount;
    const row = Math.floor(index / columnCount);
    const previous = rectangles.at(-1);
    if (previous && column > 0 && modules[index - 1]) previous.width += moduleSize.width;
    else rectangles.push({ x: left + column * moduleSize.width, y: top + row * moduleSize.height, ...moduleSize });
  });
  return rectangles;
}

/** Returns SVG path data in physical pixels. `isRotated` turns the code 90° clockwise within `canvas`. */
export function createBarcodePath(matrix: BarcodeMatrix, canvas: Size, isRotated: boolean): string {
  if (!isRotated) return calculateBarcodeRectangles(matrix, canvas).map(formatRectangle).join('');
  return calculateBarcodeRectangles(matrix, { width: canvas.height, height: canvas.width })
    .map(({ x, y, width, height }) => ({ x: canvas.width - y - height, y: x, width: height, height: width }))
    .map(formatRectangle)
    .join('');
}

function calculateModuleSize({ shape, columnCount, modules }: BarcodeMatrix, canvas: Size): Size {
  const margin = 2 * QUIET_ZONES[shape];
  const maxWidth = canvas.width / (columnCount + margin);
  if (shape === 'linear') {
    return { width: snapToPixels(maxWidth), height: Math.floor(canvas.height * LINEAR_HEIGHT_FRACTION) };
  }

  const rowModules = shape === 'stacked' ? STACKED_ROW_MODULES : 1;
  const rowCount = modules.length / columnCount;
  const width = snapToPixels(Math.min(maxWidth, canvas.height / (rowCount * rowModules + margin)));
  return { width, height: width * rowModules };
}

/** Whole pixels avoid anti-aliased edges. A size below one pixel is kept, so that the code is never cropped. */
function snapToPixels(size: number): number {
  return size < 1 ? size : Math.floor(size);
}

function formatRectangle({ x, y, width, height }: Rectangle): string {
  return `M${x} ${y}h${width}v${height}h${-width}z`;
}
