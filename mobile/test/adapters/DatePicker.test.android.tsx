import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { clock } from '../../adapters/clock';
import { DatePicker } from '../../adapters/DatePicker';

const { open, dismiss } = jest.mocked(DateTimePickerAndroid);
const onPick = jest.fn();
const onCancel = jest.fn();
const props = { label: 'Due', mode: 'date', value: '2027-03-10', onPick, onCancel };

beforeEach(() => jest.clearAllMocks());

test.each([
  ['Pacific/Kiritimati', 'date', '2027-03-10', '2027-03-10T12:00+14:00', '2027-03-11T12:00+14:00', '2027-03-11'],
  ['Pacific/Pago_Pago', 'date', '1969-12-31', '1969-12-31T12:00-11:00', '1960-02-29T12:00-11:00', '1960-02-29'],
  ['Europe/Berlin', 'time', '00:00', '2021-01-13T00:00+01:00', '2021-01-13T02:30+01:00', '02:30'],
])('in %s, the %s %s is shown and read on the local clock', (zone, mode, value, shown, chosen, picked) => {
  jest.spyOn(clock, 'timeZone').mockReturnValue(zone);
  render(<DatePicker {...props} mode={mode} value={value} />);
  const [dialog] = open.mock.lastCall;
  dialog.onValueChange({}, new Date(chosen));

  expect(dialog).toMatchObject({ mode, timeZoneName: zone, value: new Date(shown) });
  expect(onPick.mock.calls).toEqual([[picked]]);
});

test('the dialog stays as it is when the form renders again, and answers the newest form', () => {
  const newest = jest.fn();
  render(<DatePicker {...props} />);
  screen.rerender(<DatePicker {...props} onCancel={newest} />);
  open.mock.lastCall[0].onDismiss();

  expect(open).toHaveBeenCalledTimes(1);
  expect(newest).toHaveBeenCalledTimes(1);
});

test('the dialog closes silently with its form', () => {
  render(<DatePicker {...props} />);
  screen.unmount();
  open.mock.lastCall[0].onDismiss();

  expect(dismiss).toHaveBeenCalledWith('date');
  expect(onCancel).not.toHaveBeenCalled();
});
