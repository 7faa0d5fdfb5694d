import { useState, type Dispatch, type SetStateAction } from 'react';

/**
 * The day, week or month that a screen shows. A selection that equals `currentPeriod` follows it from then on, so a
 * screen that stays mounted rolls over at midnight. For `selectPeriod`, undefined stands for `currentPeriod`.
 */
export function useSelectedPeriod(
  currentPeriod: string,
  initialPeriod?: string,
): [period: string, selectPeriod: Dispatch<SetStateAction<string | undefined>>] {
  const [selectedPeriod, setSelectedPeriod] = useState(initialPeriod);
  if (selectedPeriod === currentPeriod) setSelectedPeriod(undefined);
  return [selectedPeriod ?? currentPeriod, setSelectedPeriod];
}
