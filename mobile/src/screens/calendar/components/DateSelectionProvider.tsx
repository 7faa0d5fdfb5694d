import { useCallback, useMemo, type ReactElement, type ReactNode } from 'react';
import { requiredContext } from '../../../context/requiredContext';
import { useParamsChange } from '../../../hooks/useParamsChange';
import { useSelectedPeriod } from '../../../hooks/useSelectedPeriod';
import { useToday } from '../../../hooks/useToday';
import type { Routes } from '../../../navigation/routes';
import { addMonths, getMonth, type PlainDate } from '../../../utils/dates';
import { getDefaultDate } from '../rules/monthPages';

interface DateSelection {
  today: PlainDate;
  /** It also determines the month. */
  selectedDate: PlainDate;
  selectDate: (date: PlainDate) => void;
  changeMonth: (offset: number) => void;
}

interface DateSelectionProviderProps {
  /** Each new object selects its `date`. */
  params: Routes['Calendar'];
  children: ReactNode;
}

const [ContextProvider, useDateSelection] = requiredContext<DateSelection>('DateSelection');

export { useDateSelection };

/** A context, so that a new date renders only the components that show it, and not the screen around them. */
export function DateSelectionProvider({ params, children }: DateSelectionProviderProps): ReactElement {
  const today = useToday();
  const [selectedDate, selectDate] = useSelectedPeriod(today);

  useParamsChange(params, () => {
    if (params) selectDate(params.date);
  });

  // It does not depend on `selectedDate`, because a new function would rebuild the grid's gesture.
  const changeMonth = useCallback(
    (offset: number) => selectDate((date = today) => getDefaultDate(addMonths(getMonth(date), offset), today)),
    [today, selectDate],
  );
  const selection = useMemo(
    () => ({ today, selectedDate, selectDate, changeMonth }),
    [today, selectedDate, selectDate, changeMonth],
  );

  return <ContextProvider value={selection}>{children}</ContextProvider>;
}
