import { useEffect, useMemo, useState } from 'react';
import { useHome } from '../context/HomeContext';
import { useFormats } from '../hooks/useFormats';
import { useMoneyFormat } from '../hooks/useMoneyFormat';
import { usePeople } from '../hooks/usePeople';
import { useClockValue, useTimeZone, useToday } from '../hooks/useToday';
import { MINUTE_MS } from '../utils/dates';
import type { SummaryContext } from './summary';

/** Returns a new object after every record change and every minute, so mount its caller only while it is visible. */
export function useSummaryContext(): SummaryContext {
  const { records, replica } = useHome();
  const people = usePeople();
  const formats = useFormats();
  const money = useMoneyFormat();
  const today = useToday();
  const zone = useTimeZone();
  const now = useClockValue((clock) => Math.floor(clock.now() / MINUTE_MS) * MINUTE_MS);
  const [revision, setRevision] = useState(0);
  useEffect(() => replica.onChange(() => setRevision((previous) => previous + 1)), [replica]);

  return useMemo(
    () => ({ records, people, formats, money, today, zone, now, revision }),
    [records, people, formats, money, today, zone, now, revision],
  );
}
