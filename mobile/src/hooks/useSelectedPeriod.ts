import { useState } from 'react';

/**
 * The day, week or month that a screen shows. A selection that equals `currentPeriod` follows it from then on, so a
 * screen that stays mounted rolls over at midnight. Selecting undefined returns to `currentPeriod`.
 */
export function useSelectedPeriod(
  currentPeriod: string,
  initialPeriod?: string,
): [period: string, selectPeriod: (period: string | undefined) => void] {
  const [selectedPeriod, setSelectedPeriod] = useState(initialPeriod);
  if (selectedPeriod === currentPeriod) setSelectedPeriod(undefined);
  return [selectedPeriod ?? currentPeriod, setSelectedPeriod];
}
