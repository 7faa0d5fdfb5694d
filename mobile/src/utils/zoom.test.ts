import { expect, it } from 'vitest';
import { INITIAL_ZOOM, panBy, toggleZoom, zoomBy } from './zoom';

const viewport = { width: 400, height: 600 };
const center = { x: 200, y: 300 };

it('zoomBy keeps the content under the focal point in position', () => {
  expect(zoomBy(INITIAL_ZOOM, 2, { x: 300, y: 100 }, viewport)).toEqual({ scale: 2, x: -100, y: 200 });
});

it.each([
  [0.1, 1],
  [100, 6],
])('zoomBy limits a factor of %d to a scale of %d', (factor, expected) => {
  expect(zoomBy(INITIAL_ZOOM, factor, center, viewport).scale).toBe(expected);
});

it('panBy stops at the edges of the content', () => {
  expect(panBy({ scale: 2, x: 0, y: 0 }, { x: 999, y: -999 }, viewport)).toEqual({ scale: 2, x: 200, y: -300 });
});

it('toggleZoom resets a zoomed view', () => {
  expect(toggleZoom({ scale: 3, x: 50, y: 50 }, center, viewport)).toEqual(INITIAL_ZOOM);
});
