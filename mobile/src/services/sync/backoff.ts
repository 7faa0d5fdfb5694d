const FIRST_DELAY_MS = 1000;
const LONGEST_DELAY_MS = 30_000;

/** How long to wait after `failures` failures in a row. The jitter keeps phones from returning all at once. */
export function backoffDelay(failures: number, random = Math.random()): number {
  const ceiling = Math.min(LONGEST_DELAY_MS, FIRST_DELAY_MS * 2 ** (failures - 1));
  return (ceiling * (1 + random)) / 2;
}
