import DateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { clock } from '../../adapters/clock';
import { DatePicker } from '../../adapters/DatePicker';
import { OverlayProvider } from '../../src/components/OverlayProvider';

function openPicker(mode, value) {
  const onPick = jest.fn();
  jest.spyOn(clock, 'timeZone').mockReturnValue('Pacific/Kiritimati');
  render(<DatePicker label="Due" mode={mode} value={value} onPick={onPick} onCancel={jest.fn()} />, {
    wrapper: OverlayProvider,
  });
  return onPick;
}

const turnTo = (moment) => fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, new Date(moment));
const pressDone = () => userEvent.press(screen.getByRole('button', { name: 'Done' }));

test('only the day that shows at Done is picked, in the zone that the picker opened in', async () => {
  const onPick = openPicker('date', '2027-03-10');
  turnTo('2027-03-11T12:00+14:00');
  jest.mocked(clock.timeZone).mockReturnValue('Pacific/Pago_Pago');
  turnTo('2027-03-12T12:00+14:00');
  await pressDone();

  expect(onPick.mock.calls).toEqual([['2027-03-12']]);
});

test.each([
  ['date', '2027-03-10'],
  ['time', '23:59'],
])('Done without a turn picks the %s that it opened with', async (mode, value) => {
  const onPick = openPicker(mode, value);
  await pressDone();

  expect(onPick.mock.calls).toEqual([[value]]);
});
