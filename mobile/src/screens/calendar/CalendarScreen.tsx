import { useCallback, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Columns } from '../../components/Columns';
import { PeriodSwitcher } from '../../components/PeriodSwitcher';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { usePorts } from '../../context/PortsContext';
import { useFormats } from '../../hooks/useFormats';
import { useSelectedPeriod } from '../../hooks/useSelectedPeriod';
import { useToday } from '../../hooks/useToday';
import type { ScreenProps } from '../../navigation/routes';
import { useNavigate } from '../../navigation/useNavigate';
import { themedStyles } from '../../theme';
import { addMonths, getMonth, type PlainDate } from '../../utils/dates';
import { AgendaView } from './components/AgendaView';
import { MonthView } from './components/MonthView';
import { getDefaultDate } from './rules/monthPages';

const VIEW_OPTIONS = [
  { value: 'month', label: 'Month' },
  { value: 'agenda', label: 'Agenda' },
] as const;

export function CalendarScreen({ route: { params } }: ScreenProps<'Calendar'>): ReactElement {
  const styles = useStyles();
  const formats = useFormats();
  const today = useToday();
  const { open } = useNavigate();
  const { DatePicker } = usePorts();
  const [view, setView] = useState<'month' | 'agenda'>('month');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [selectedDate, selectDate] = useSelectedPeriod(today);
  const month = getMonth(selectedDate);

  const [appliedParams, setAppliedParams] = useState<typeof params>();
  if (params !== appliedParams) {
    setAppliedParams(params);
    if (params) selectDate(params.date);
  }

  // It does not depend on `month`, because a new function would rebuild the grid's gesture.
  const changeMonth = useCallback(
    (offset: number) => selectDate((date = today) => getDefaultDate(addMonths(getMonth(date), offset), today)),
    [today, selectDate],
  );

  function handlePick(date: PlainDate): void {
    setIsPickerOpen(false);
    selectDate(date);
  }

  return (
    <Screen
      title="Calendar"
      scroll={false}
      footer={
        <Columns>
          {selectedDate !== today && (
            <Button variant="tinted" icon="corner-up-left" label="Go to today" onPress={() => selectDate(today)} />
          )}
          <Button
            icon="plus"
            label="Add event"
            onPress={() => open({ name: 'NewEventForm', params: { date: selectedDate } })}
          />
        </Columns>
      }
    >
      <View style={styles.toolbar}>
        <PeriodSwitcher
          title={formats.month(month)}
          unit="month"
          onPrevious={() => changeMonth(-1)}
          onNext={() => changeMonth(1)}
          onTitlePress={() => setIsPickerOpen(true)}
        />
        <SegmentedControl label="View" options={VIEW_OPTIONS} value={view} onChange={setView} />
      </View>
      {view === 'month' ? (
        <MonthView today={today} selectedDate={selectedDate} onSelect={selectDate} onMonthChange={changeMonth} />
      ) : (
        <AgendaView key={selectedDate} from={selectedDate} today={today} />
      )}
      {isPickerOpen && (
        <DatePicker
          mode="date"
          label="Go to date"
          value={selectedDate}
          onPick={handlePick}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </Screen>
  );
}

const useStyles = themedStyles(({ spacing }) => ({
  toolbar: { gap: spacing.xs, paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
}));
