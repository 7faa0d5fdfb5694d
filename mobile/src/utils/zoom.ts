// These functions run on the UI thread. Worklets are not hoisted, so each is declared before its callers.

type Point = { x: number; y: number };
type Size = { width: number; height: number };

/** A scale about the viewport's centre, followed by a translation of `x` and `y` points. */
export type Zoom = { scale: number; x: number; y: number };

export const INITIAL_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

const MAX_SCALE = 6;
const TOGGLED_SCALE = 2.5;

/** Translates by `delta`, limited so that the content still covers the viewport. */
export function panBy({ scale, x, y }: Zoom, delta: Point, viewport: Size): Zoom {
  'worklet';
  const maxX = (viewport.width * (scale - 1)) / 2;
  const maxY = (viewport.height * (scale - 1)) / 2;
  return { scale, x: Math.min(Math.max(x + delta.x, -maxX), maxX), y: Math.min(Math.max(y + delta.y, -maxY), maxY) };
}

/** Scales by `factor`, keeping the content under `focalPoint` (from the viewport's top left) in position. */
export function zoomBy(zoom: Zoom, factor: number, focalPoint: Point, viewport: Size): Zoom {
  'worklet';
  const scale = Math.min(Math.max(zoom.scale * factor, 1), MAX_SCALE);
  const growth = scale / zoom.scale - 1;
  const delta = {
    x: (zoom.x + viewport.width / 2 - focalPoint.x) * growth,
    y: (zoom.y + viewport.height / 2 - focalPoint.y) * growth,
  };
  return panBy({ ...zoom, scale }, delta, viewport);
}

export function toggleZoom(zoom: Zoom, focalPoint: Point, viewport: Size): Zoom {
  'worklet';
  return zoom.scale > 1 ? { ...INITIAL_ZOOM } : zoomBy(zoom, TOGGLED_SCALE, focalPoint, viewport);
}
