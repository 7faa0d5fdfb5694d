import { useMemo } from 'react';
import { useAllRecords } from '../../../hooks/useRecords';
import { useToday } from '../../../hooks/useToday';
import { specialDayKind, specialDayPinKind } from '../kinds';
import { listCountdowns, type Countdown } from '../rules/countdowns';

export function useCountdowns(): readonly Countdown[] {
  const specialDays = useAllRecords(specialDayKind);
  const pins = useAllRecords(specialDayPinKind);
  const today = useToday();
  return useMemo(() => listCountdowns(specialDays, pins, today), [specialDays, pins, today]);
}
