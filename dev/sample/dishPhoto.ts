import { encode } from 'fast-png';

/** Colours as 0xRRGGBB. */
export interface DishPalette {
  table: number;
  food: number;
  toppings: readonly number[];
}

interface Circle {
  x: number;
  y: number;
  radius: number;
  color: number;
}

const WIDTH = 640;
const HEIGHT = 360;
const CENTER = { x: WIDTH / 2, y: HEIGHT / 2 };
const TOPPING_COUNT = 30;
const GOLDEN_ANGLE = 2.39996;

/** Draws a plate of food from above, as a PNG. It uses no canvas, so it runs in Node and in the browser. */
export function drawDishPhoto({ table, food, toppings }: DishPalette): Uint8Array<ArrayBuffer> {
  const pixels = new Uint8Array(WIDTH * HEIGHT * 3).map((_, index) => getChannel(table, index % 3));
  drawCircle(pixels, { ...CENTER, radius: 164, color: 0xffffff });
  drawCircle(pixels, { ...CENTER, radius: 136, color: 0xf1e9de });
  drawCircle(pixels, { ...CENTER, radius: 126, color: food });

  for (let index = 0; index < TOPPING_COUNT; index++) {
    const distance = 108 * Math.sqrt((index + 0.5) / TOPPING_COUNT);
    const toppingIndex = index % toppings.length;
    drawCircle(pixels, {
      x: CENTER.x + distance * Math.cos(index * GOLDEN_ANGLE),
      y: CENTER.y + distance * Math.sin(index * GOLDEN_ANGLE),
      radius: 17 / (toppingIndex + 1),
      color: toppings[toppingIndex] ?? food,
    });
  }
  return new Uint8Array(encode({ width: WIDTH, height: HEIGHT, channels: 3, data: pixels }));
}

function drawCircle(pixels: Uint8Array, { x, y, radius, color }: Circle): void {
  for (let row = Math.floor(y - radius); row <= y + radius; row++) {
    for (let column = Math.floor(x - radius); column <= x + radius; column++) {
      const coverage = Math.min(1, radius - Math.hypot(column - x, row - y));
      if (coverage <= 0) continue;
      for (let channel = 0; channel < 3; channel++) {
        const offset = (row * WIDTH + column) * 3 + channel;
        pixels[offset] = getChannel(color, channel) * coverage + (pixels[offset] ?? 0) * (1 - coverage);
      }
    }
  }
}

function getChannel(color: number, channel: number): number {
  return (color >> (16 - 8 * channel)) & 0xff;
}
