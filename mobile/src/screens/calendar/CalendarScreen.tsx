import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Columns } from '../../components/Columns';
import { PeriodSwitcher } from '../../components/PeriodSwitcher';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { usePorts } from '../../context/PortsContext';
import { useFormats } from '../../hooks/useFormats';
import type { ScreenProps } from '../../navigation/routes';
import { useNavigate } from '../../navigation/useNavigate';
import { themedStyles } from '../../theme';
import { getMonth, type PlainDate } from '../../utils/dates';
import { AgendaView } from './components/AgendaView';
import { DateSelectionProvider, useDateSelection } from './components/DateSelectionProvider';
import { MonthView } from './components/MonthView';

const VIEW_OPTIONS = [
  { value: 'month', label: 'Month' },
  { value: 'agenda', label: 'Agenda' },
] as const;

export function CalendarScreen({ route: { params } }: ScreenProps<'Calendar'>): ReactElement {
  const styles = useStyles();
  const [view, setView] = useState<'month' | 'agenda'>('month');
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <DateSelectionProvider params={params}>
      <Screen title="Calendar" scroll={false} footer={<FooterButtons />}>
        <View style={styles.toolbar}>
          <MonthSwitcher onTitlePress={() => setIsPickerOpen(true)} />
          <SegmentedControl label="View" options={VIEW_OPTIONS} value={view} onChange={setView} />
        </View>
        {view === 'month' ? <MonthView /> : <AgendaFromSelectedDate />}
        {isPickerOpen && <SelectedDatePicker onClose={() => setIsPickerOpen(false)} />}
      </Screen>
    </DateSelectionProvider>
  );
}

function MonthSwitcher({ onTitlePress }: { onTitlePress: () => void }): ReactElement {
  const formats = useFormats();
  const { selectedDate, changeMonth } = useDateSelection();
  return (
    <PeriodSwitcher
      title={formats.month(getMonth(selectedDate))}
      unit="month"
      onPrevious={() => changeMonth(-1)}
      onNext={() => changeMonth(1)}
      onTitlePress={onTitlePress}
    />
  );
}

function AgendaFromSelectedDate(): ReactElement {
  const { today, selectedDate } = useDateSelection();
  return <AgendaView key={selectedDate} from={selectedDate} today={today} />;
}

function SelectedDatePicker({ onClose }: { onClose: () => void }): ReactElement {
  const { DatePicker } = usePorts();
  const { selectedDate, selectDate } = useDateSelection();

  function handlePick(date: PlainDate): void {
    onClose();
    selectDate(date);
  }

  return <DatePicker mode="date" label="Go to date" value={selectedDate} onPick={handlePick} onCancel={onClose} />;
}

function FooterButtons(): ReactElement {
  const { open } = useNavigate();
  const { today, selectedDate, selectDate } = useDateSelection();
  return (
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
  );
}

const useStyles = themedStyles(({ spacing }) => ({
  toolbar: { gap: spacing.xs, paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
}));
