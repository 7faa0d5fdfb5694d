import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Button } from '../src/components/Button';
import { Sheet } from '../src/components/Sheet';
import type { DatePickerProps } from '../src/services/ports/datePicker';
import { useTheme } from '../src/theme';
import { instantOf, wallClockAt, type WallClock } from '../src/utils/zones';
import { clock } from './clock';

// The half that is not being picked. Clocks change neither at noon nor on that day, so every value exists.
const QUIET_MOMENT: WallClock = { date: '2021-01-13', time: '12:00' };

interface SystemPickerProps extends Pick<DatePickerProps, 'mode' | 'label' | 'onCancel'> {
  instant: number;
  zone: string;
  onPick: (date: Date) => void;
}

export function DatePicker({ value, onPick, ...rest }: DatePickerProps): ReactElement {
  // The picker is told the zone that its answer is read in, so the two agree even if the phone's zone changes.
  const [zone] = useState(() => clock.timeZone());
  const SystemPicker = Platform.OS === 'ios' ? PickerSheet : PickerDialog;

  return (
    <SystemPicker
      {...rest}
      zone={zone}
      instant={instantOf({ ...QUIET_MOMENT, [rest.mode]: value }, zone)}
      onPick={(date) => onPick(wallClockAt(date.getTime(), zone)[rest.mode])}
    />
  );
}

/** iOS gives only a view, which reports every turn of a wheel. */
function PickerSheet({ mode, label, instant, zone, onPick, onCancel }: SystemPickerProps): ReactElement {
  const { colors } = useTheme();
  const [draft, setDraft] = useState(() => new Date(instant));

  return (
    <Sheet title={label} onClose={onCancel} footer={<Button label="Done" onPress={() => onPick(draft)} />}>
      <DateTimePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={draft}
        timeZoneName={zone}
        accentColor={colors.accent}
        onValueChange={(_, date) => setDraft(date)}
        style={styles.picker}
      />
    </Sheet>
  );
}

/** Android has a dialog of its own. The library's component would reset it each time the form renders. */
function PickerDialog({ mode, instant, zone, onPick, onCancel }: SystemPickerProps): null {
  const finish = useEffectEvent((date?: Date) => (date ? onPick(date) : onCancel()));

  useEffect(() => {
    let isOpen = true;
    const close = (date?: Date): void => {
      if (isOpen) finish(date);
      isOpen = false;
    };
    DateTimePickerAndroid.open({
      mode,
      value: new Date(instant),
      timeZoneName: zone,
      onValueChange: (_, date) => close(date),
      onDismiss: () => close(),
      onError: () => close(),
    });
    return () => {
      if (isOpen) void DateTimePickerAndroid.dismiss(mode);
      isOpen = false;
    };
  }, [mode, instant, zone]);

  return null;
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
