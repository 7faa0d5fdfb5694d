import { memo, useDeferredValue, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getMonth, getWeekStart, type PlainDate } from '../../../utils/dates';
import type { MonthEntriesGetter } from '../hooks/useCalendarEntries';
import { getGridRange, layOutWeeks } from '../rules/monthLayout';
import { getDefaultDate, listPageMonths } from '../rules/monthPages';
import { WeekRow, type WeekRowProps } from './WeekRow';

export interface MonthPagerProps extends Pick<WeekRowProps, 'today' | 'onSelect' | 'onAdd'> {
  getEntries: MonthEntriesGetter;
  selectedDate: PlainDate;
}

type MonthPageProps = MonthPagerProps & Pick<WeekRowProps, 'month' | 'isFocusable'>;

const OFFSCREEN_X = -10_000;

/**
 * Shows the month of `selectedDate`, and keeps the adjacent months laid out off the screen, so that changing month only
 * swaps two pages. The offscreen pages follow deferred values: their renders wait for, and yield to, every tap.
 */
export function MonthPager({ getEntries, selectedDate, ...pageProps }: MonthPagerProps): ReactElement {
  const month = getMonth(selectedDate);
  const deferredMonth = useDeferredValue(month, null);
  const getDeferredEntries = useDeferredValue(getEntries);

  return (
    <>
      {listPageMonths(month, deferredMonth).map((pageMonth, pageIndex) => {
        if (!pageMonth) return null;
        const isVisible = pageMonth === month;
        return (
          <View key={pageIndex} aria-hidden={!isVisible} style={isVisible ? styles.visible : styles.offscreen}>
            <MonthPage
              {...pageProps}
              month={pageMonth}
              getEntries={isVisible ? getEntries : getDeferredEntries}
              selectedDate={isVisible ? selectedDate : getDefaultDate(pageMonth, pageProps.today)}
              isFocusable={pageMonth === (deferredMonth ?? month)}
            />
          </View>
        );
      })}
    </>
  );
}

const MonthPage = memo(function MonthPage({ getEntries, selectedDate, ...rowProps }: MonthPageProps): ReactElement[] {
  const { month } = rowProps;
  const weeks = useMemo(() => layOutWeeks(getEntries(month), getGridRange(month)), [getEntries, month]);

  // Keyed by index, so that another month updates the views instead of remounting them.
  return weeks.map((week, index) => (
    <WeekRow
      key={index}
      {...rowProps}
      week={week}
      selectedDate={getWeekStart(selectedDate) === week.startDate ? selectedDate : null}
    />
  ));
});

const styles = StyleSheet.create({
  // Without a transform, Fabric would flatten this view and move its children to another parent at each swap.
  visible: { transform: [{ translateX: 0 }] },
  // Clipped by the grid. `display: 'none'` would postpone measuring the text and creating native views until the swap.
  offscreen: { height: 0, transform: [{ translateX: OFFSCREEN_X }] },
});
