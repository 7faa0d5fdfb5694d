import { useCallback } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useHome } from '../../../context/HomeContext';
import { usePeople } from '../../../hooks/usePeople';
import { useValueInFront } from '../../../hooks/useValueInFront';
import type { SetupStep } from '../../../navigation/area';
import { useVisibleAreas } from '../../../navigation/AreasContext';

export type CheckedStep = Omit<SetupStep, 'isDone'> & { isDone: boolean };

export function useSetupSteps(): CheckedStep[] {
  const { records, replica } = useHome();
  const people = usePeople();
  const steps = useVisibleAreas().flatMap(({ setupSteps = [] }) => setupSteps);

  const onAnyChange = useCallback((listener: () => void) => replica.onChange(listener), [replica]);
  const doneAmong = useShallow((all: SetupStep[]) => all.filter((step) => step.isDone(records, people)));
  const done = useValueInFront(onAnyChange, () => doneAmong(steps));

  return steps.map((step) => ({ ...step, isDone: done.includes(step) }));
}
