import { useCallback } from 'react';
import { usePorts } from '../context/PortsContext';
import type { Clock } from '../services/ports/clock';
import { MINUTE_MS, type PlainDate } from '../utils/dates';
import { wallClockAt } from '../utils/zones';
import { useValueInFront } from './useValueInFront';

/** Reads the clock again at each full minute and on return to the foreground. `read` must give a plain value. */
export function useClockValue<Value extends string | number | boolean>(read: (clock: Clock) => Value): Value {
  const { clock, lifecycle } = usePorts();

  const subscribe = useCallback(
    (onChange: () => void) => {
      let timer = scheduleTick();

      function scheduleTick(): ReturnType<typeof setTimeout> {
        return setTimeout(handleTick, MINUTE_MS - (clock.now() % MINUTE_MS));
      }

      function handleTick(): void {
        clearTimeout(timer);
        timer = scheduleTick();
        onChange();
      }

      // The clock may have moved while timers were suspended, so this also realigns `timer`.
      const unsubscribe = lifecycle.onChange(handleTick);
      return () => {
        clearTimeout(timer);
        unsubscribe();
      };
    },
    [clock, lifecycle],
  );

  return useValueInFront(subscribe, () => read(clock));
}

/** The phone's date. It rolls over at midnight. */
export function useToday(): PlainDate {
  return useClockValue((clock) => wallClockAt(clock.now(), clock.timeZone()).date);
}

export function useTimeZone(): string {
  return useClockValue((clock) => clock.timeZone());
}
