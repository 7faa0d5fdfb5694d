import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { Touchable } from '../../src/components/Touchable';
import { opacities } from '../../src/theme/measures';

it('is dimmed while pressed', () => {
  render(<Touchable />);

  fireEvent(screen.getByRole('button'), 'pressIn');

  expect(screen.getByRole('button')).toHaveStyle({ opacity: opacities.pressed });
});

it('reports the start and the end of a press to onPressChange', async () => {
  const onPressChange = jest.fn();
  render(<Touchable onPressChange={onPressChange} />);

  await userEvent.press(screen.getByRole('button'));

  expect(onPressChange.mock.calls).toEqual([[true], [false]]);
});

it('ignores a press while disabled', async () => {
  const onPress = jest.fn();
  render(<Touchable disabled onPress={onPress} />);

  await userEvent.press(screen.getByRole('button', { disabled: true }));

  expect(onPress).not.toHaveBeenCalled();
});

it('exposes its role, label and state', () => {
  render(<Touchable role="tab" aria-label="Lists" accessibilityState={{ selected: true }} />);

  expect(screen.getByRole('tab', { name: 'Lists' })).toBeSelected();
});
