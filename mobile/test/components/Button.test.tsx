import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { ActivityIndicator } from 'react-native';
import { Button } from '../../src/components/Button';
import { OverlayProvider } from '../../src/components/OverlayProvider';
import { useConfirm } from '../../src/context/ConfirmContext';

const QUESTION = { title: 'Start afresh?', message: 'Everything is erased.', confirmLabel: 'Erase' };

function ConfirmingButton() {
  const confirm = useConfirm();

  async function runAfterConfirmation() {
    if (await confirm(QUESTION)) await new Promise(() => undefined);
  }

  return <Button label="Start afresh" onPress={runAfterConfirmation} />;
}

const pressButton = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));
const countSpinners = () => screen.UNSAFE_queryAllByType(ActivityIndicator).length;

beforeEach(async () => {
  render(<ConfirmingButton />, { wrapper: OverlayProvider });
  await pressButton('Start afresh');
});

test('a button shows no spinner while its confirmation is open', () => {
  expect(countSpinners()).toBe(0);
});

test('a button shows a spinner while the confirmed action runs', async () => {
  await pressButton('Erase');

  expect(countSpinners()).toBe(1);
});
