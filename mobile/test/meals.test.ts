import { screen, userEvent } from '@testing-library/react-native';
import { createHousehold, launchApp, pressControl } from './launch';

test('the real entry gets from pasted text to ingredients on the list', async () => {
  launchApp();
  await createHousehold();
  await pressControl('Menu');
  await pressControl('Meals');
  await pressControl(/^Dinner, Monday/);
  await pressControl('Import');
  await userEvent.paste(await screen.findByLabelText('Link or recipe text'), 'Omelette\n3 eggs\nWhisk and fry.');
  await pressControl('Read recipe');
  await pressControl('Save');
  await pressControl(/^Dinner, Monday.*Omelette$/);
  await pressControl('Open recipe');
  await pressControl('Add to list');
  await pressControl('Add 1 item');

  expect(await screen.findByText('1 item added to the list')).toBeTruthy();
});
