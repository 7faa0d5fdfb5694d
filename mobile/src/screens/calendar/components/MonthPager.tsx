import { useDeferredValue, type ComponentType, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getMonth, type PlainDate } from '../../../utils/dates';
import type { MonthEntriesGetter } from '../hooks/useCalendarEntries';
import { usePageMonths } from '../hooks/usePageMonths';
import { getDefaultDate } from '../rules/monthPages';
import { useDateSelection } from './DateSelectionProvider';

export interface MonthPageProps {
  getEntries: MonthEntriesGetter;
  today: PlainDate;
  /** It also determines the month. */
  selectedDate: PlainDate;
  /** An offscreen page must keep a hardware keyboard from reaching its controls while this is false. */
  isFocusable: boolean;
  onSelect: (date: PlainDate) => void;
}

interface MonthPagerProps {
  /** Must be memoised. */
  Page: ComponentType<MonthPageProps>;
  getEntries: MonthEntriesGetter;
  /** An offscreen page also has its text measured and its native views created in advance. */
  hiddenAs: 'collapsed' | 'offscreen';
}

const OFFSCREEN_X = -10_000;

/**
 * Shows the page of the selected month, and keeps those of the adjacent months and of the current month rendered, so
 * that changing month only swaps two pages. The hidden pages' renders wait for, and yield to, every tap.
 */
export function MonthPager({ Page, getEntries, hiddenAs }: MonthPagerProps): ReactElement {
  const { today, selectedDate, selectDate } = useDateSelection();
  const month = getMonth(selectedDate);
  const pageMonths = usePageMonths(month, getMonth(today));
  const deferredMonth = useDeferredValue(month);
  const getDeferredEntries = useDeferredValue(getEntries);

  return (
    <>
      {pageMonths.map((pageMonth, pageIndex) => {
        if (!pageMonth) return null;
        const isVisible = pageMonth === month;
        return (
          <View key={pageIndex} aria-hidden={!isVisible} style={isVisible ? styles.visible : styles[hiddenAs]}>
            <Page
              getEntries={isVisible ? getEntries : getDeferredEntries}
              today={today}
              selectedDate={isVisible ? selectedDate : getDefaultDate(pageMonth, today)}
              isFocusable={pageMonth === deferredMonth}
              onSelect={selectDate}
            />
          </View>
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  // Without a transform, Fabric would flatten this view and move its children to another parent at each swap.
  visible: { transform: [{ translateX: 0 }] },
  collapsed: { display: 'none' },
  offscreen: { height: 0, transform: [{ translateX: OFFSCREEN_X }] },
});
