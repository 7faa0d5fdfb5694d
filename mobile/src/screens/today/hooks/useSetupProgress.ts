import { useCallback } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useHome } from '../../../context/HomeContext';
import { usePeople } from '../../../hooks/usePeople';
import { useValueInFront } from '../../../hooks/useValueInFront';
import type { SetupStep } from '../../../navigation/area';
import { useVisibleAreas } from '../../../navigation/AreasContext';

export interface SetupProgress {
  openSteps: readonly SetupStep[];
  doneCount: number;
}

export function useSetupProgress(): SetupProgress {
  const { records, replica } = useHome();
  const people = usePeople();
  const areas = useVisibleAreas();
  // Steps of essential areas, such as inviting the partner, come first.
  const steps = [...areas.filter((area) => area.isEssential), ...areas.filter((area) => !area.isEssential)].flatMap(
    ({ setupSteps = [] }) => setupSteps,
  );

  const subscribe = useCallback((listener: () => void) => replica.onChange(listener), [replica]);
  const selectOpenSteps = useShallow((all: SetupStep[]) => all.filter((step) => !step.isDone(records, people)));
  const openSteps = useValueInFront(subscribe, () => selectOpenSteps(steps));

  return { openSteps, doneCount: steps.length - openSteps.length };
}
