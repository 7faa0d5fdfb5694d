import { expect } from '../support';
import { confirmDialog, getButton, getHeading, getText } from '../support/locators';
import { getSwitch, openConnectForm, searchEntities, starEntity, submitConnectForm, test } from '../support/smartHome';

const readDisk = ({ page }) => page.evaluate(() => window.phone.readDisk());
const openTab = ({ page }, name) => page.getByRole('tab', { name }).click();
const getServiceCalls = ({ requests }) => requests.filter(({ method }) => method === 'POST');

/** Advances the page's timers past two poll intervals, and returns the number of requests sent meanwhile. */
async function countPolls({ page }, { requests }) {
  await page.waitForTimeout(500);
  const initialCount = requests.length;
  await page.clock.fastForward(12_000);
  await page.waitForTimeout(500);
  return requests.length - initialCount;
}

test('Acceptance 10: toggling a light updates its state', async ({ connectedPhone, homeAssistant }) => {
  await getSwitch(connectedPhone, 'Bedside lamp').click();

  await expect(getText(connectedPhone, 'On · 100%')).toBeVisible();
  expect(homeAssistant.devices.getState('light.bedside_lamp').state).toBe('on');
});

test('Acceptance 10: a wrong token shows "Token rejected" and saves nothing', async ({ couple, homeAssistant }) => {
  await openConnectForm(couple.owner);
  await submitConnectForm(couple.owner, `${homeAssistant.url}/lovelace/0`, 'wrong-token');

  await expect(getText(couple.owner, /^Token rejected/)).toBeVisible();
  expect(homeAssistant.requests).toHaveLength(1);
  expect(JSON.stringify(await readDisk(couple.owner))).not.toMatch(/wrong-token|homeAssistant|smartHome\//);
});

test('a command that has no effect is shown at once, then rolled back', async ({ connectedPhone, homeAssistant }) => {
  homeAssistant.devices.faults.set('light.hall', 'ignore');
  await getSwitch(connectedPhone, 'Hall').click();
  await expect(getSwitch(connectedPhone, 'Hall')).toBeChecked();

  await expect(getText(connectedPhone, 'Hall didn’t respond')).toBeVisible();
  await expect(getSwitch(connectedPhone, 'Hall')).not.toBeChecked();
});

test('the brightness slider sends one command', async ({ connectedPhone: { page }, homeAssistant }) => {
  await page.getByRole('slider', { name: 'Brightness of Bedside lamp' }).click();

  await expect(getText({ page }, /^On · 4\d%$/)).toBeVisible();
  await expect
    .poll(() => getServiceCalls(homeAssistant).map(({ body }) => body))
    .toEqual([{ entity_id: 'light.bedside_lamp', brightness: expect.any(Number) }]);
});

test('a garage door moves only after confirmation', async ({ connectedPhone, homeAssistant }) => {
  await searchEntities(connectedPhone, 'garage');
  await getButton(connectedPhone, 'Open Garage door').click();
  await confirmDialog(connectedPhone, 'Cancel');
  expect(getServiceCalls(homeAssistant)).toEqual([]);

  await getButton(connectedPhone, 'Open Garage door').click();
  await confirmDialog(connectedPhone, 'Open');
  await expect.poll(() => getServiceCalls(homeAssistant)).toMatchObject([{ path: '/api/services/cover/open_cover' }]);
});

test('a favourite is controlled from Today after a restart', async ({ connectedPhone }) => {
  await starEntity(connectedPhone, 'Film night');
  await expect.poll(async () => JSON.stringify(await readDisk(connectedPhone))).toContain('scene.film_night');
  await connectedPhone.restart();

  await getButton(connectedPhone, 'Activate Film night').click();
  await expect(getText(connectedPhone, 'Film night activated')).toBeVisible();
});

test('an unreachable server disables the controls until it answers again', async ({ connectedPhone }) => {
  await connectedPhone.background();
  await connectedPhone.setAirplaneMode(true);
  await connectedPhone.foreground();
  await expect(getHeading(connectedPhone, 'Not reachable')).toBeVisible();
  await expect(getSwitch(connectedPhone, 'Hall')).toBeDisabled();

  await connectedPhone.setAirplaneMode(false);
  await expect(getSwitch(connectedPhone, 'Hall')).toBeEnabled();
});

test('polling runs only while the entities are visible', async ({ connectedPhone, homeAssistant }) => {
  await connectedPhone.page.clock.install();
  await connectedPhone.restart();
  await connectedPhone.openModule('Smart home');
  await expect(getSwitch(connectedPhone, 'Hall')).not.toBeChecked();
  homeAssistant.devices.setState('light.hall', 'on');
  await connectedPhone.page.clock.fastForward(5000);
  await expect(getSwitch(connectedPhone, 'Hall')).toBeChecked();

  await connectedPhone.background();
  expect(await countPolls(connectedPhone, homeAssistant)).toBe(0);
  await connectedPhone.foreground();
  await openTab(connectedPhone, 'Lists');
  expect(await countPolls(connectedPhone, homeAssistant)).toBe(0);
});

test('a read-back ends when the app enters the background', async ({ connectedPhone, homeAssistant }) => {
  homeAssistant.devices.faults.set('cover.bedroom_blind', 'ignore');
  await connectedPhone.page.clock.install();
  await searchEntities(connectedPhone, 'bedroom');
  await getButton(connectedPhone, 'Close Bedroom blind').click();
  await expect.poll(() => getServiceCalls(homeAssistant)).toHaveLength(1);

  await connectedPhone.background();
  expect(await countPolls(connectedPhone, homeAssistant)).toBe(0);
});

test('a revoked token is sent once, even across a restart', async ({ connectedPhone, homeAssistant }) => {
  await connectedPhone.restart();
  homeAssistant.token = 'replacement-token';
  homeAssistant.requests.length = 0;
  await connectedPhone.openModule('Smart home');
  await expect(getHeading(connectedPhone, 'Token rejected')).toBeVisible();

  await connectedPhone.restart();
  await connectedPhone.openModule('Smart home');
  await getButton(connectedPhone, 'New token').click();
  expect(homeAssistant.requests).toHaveLength(1);

  await submitConnectForm(connectedPhone, homeAssistant.url, 'replacement-token');
  await expect(getSwitch(connectedPhone, 'Hall')).toBeEnabled();
});

test('disconnecting removes the token and the favourites', async ({ connectedPhone }) => {
  await starEntity(connectedPhone, 'Kitchen');
  await getButton(connectedPhone, 'Smart home settings').click();
  await getButton(connectedPhone, 'Disconnect').click();
  await confirmDialog(connectedPhone, 'Disconnect');

  await expect(getButton(connectedPhone, 'Connect Home Assistant')).toBeVisible();
  await expect
    .poll(async () => JSON.stringify(await readDisk(connectedPhone)))
    .not.toMatch(/homeAssistant|light\.kitchen/);
});
