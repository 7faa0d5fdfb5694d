import { fold } from '../../../utils/text';
import type { Plant } from '../kinds';

const MAX_SUGGESTION_COUNT = 3;
const COMMON_LOCATIONS = ['Living room', 'Kitchen', 'Bedroom', 'Bathroom', 'Balcony', 'Hall', 'Garden'];

/** Returns the locations that complete `input`, those of existing `plants` first. */
export function suggestLocations(plants: readonly Pick<Plant, 'location'>[], input: string): string[] {
  const prefix = fold(input);
  const suggestions = new Map<string, string>();
  for (const location of [...plants.flatMap((plant) => plant.location ?? []), ...COMMON_LOCATIONS]) {
    const key = fold(location);
    if (key !== prefix && key.startsWith(prefix) && !suggestions.has(key)) suggestions.set(key, location);
  }
  return [...suggestions.values()].slice(0, MAX_SUGGESTION_COUNT);
}
