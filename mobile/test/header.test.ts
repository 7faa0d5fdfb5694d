import { screen, userEvent } from '@testing-library/react-native';
import { areas } from '../src/areas';
import { createHousehold, launchApp, pressControl } from './launch';

async function launchHousehold() {
  launchApp();
  await screen.findByRole('tab', { name: 'Today', selected: true });
}

test('a search result opens its screen', async () => {
  launchApp();
  await createHousehold();
  await pressControl('Search');
  await userEvent.paste(await screen.findByLabelText('Search your household'), 'shop');
  await pressControl(/Shopping/);
  expect(await screen.findByRole('heading', { name: 'Shopping' })).toBeOnTheScreen();
});

test.each([
  ['Alerts', 'Nothing is due.'],
  ['Help', 'Help with Today'],
])('%s opens its sheet', async (buttonName, expectedText) => {
  await launchHousehold();
  await pressControl(buttonName);
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test.each(['listSearchEntries', 'listDueItems', 'changeSources'])('Documents has no %s', (fieldName) => {
  expect(areas.find(({ id }) => id === 'documents')).not.toHaveProperty(fieldName);
});
