import { expect, test } from '../support';
import { getButton, getText } from '../support/locators';

async function renameHousehold(phone, name) {
  await phone.openModule('Settings');
  await getButton(phone, /^Name/).click();
  await phone.page.getByRole('textbox', { name: 'Household name' }).fill(name);
  await getButton(phone, 'Save').click();
}

async function expectHouseholdName(phone, name) {
  await phone.openModule('Settings');
  await expect(getButton(phone, `Name ${name}`)).toBeVisible();
}

test('the offline banner is on every page until the server answers again', async ({ couple: { owner } }) => {
  const banner = owner.page.getByRole('status', { name: 'Offline – changes will sync' });
  await owner.openModule('Settings');
  await expect(banner).toBeHidden();

  await owner.setAirplaneMode(true);
  await expect(banner).toBeVisible();
  await owner.openModule('Today');
  await expect(banner).toBeVisible();

  await owner.setAirplaneMode(false);
  await expect(banner).toBeHidden();
  await owner.openModule('Settings');
  await expect(banner).toBeHidden();
});

test('an unknown device key gives a persistent error and wipes nothing', async ({
  couple: { owner, partner },
  stack,
}) => {
  const error = owner.page.getByRole('alert');
  await stack.sql(`UPDATE devices SET key_hash = reverse(key_hash)`);
  await renameHousehold(owner, 'The Old Mill');
  await expect(error).toContainText('The server does not recognise this phone.');
  await getButton(owner, 'Sync now').click();
  await expect(getText(owner, 'The server still does not recognise this phone.')).toBeVisible();

  await owner.restart();
  await expect(error).toBeVisible();
  await expectHouseholdName(owner, 'The Old Mill');

  await stack.sql(`UPDATE devices SET key_hash = reverse(key_hash)`);
  await getButton(owner, 'Sync now').click();
  await expect(error).toBeHidden();
  await partner.restart();
  await expectHouseholdName(partner, 'The Old Mill');
});

test('with the server’s storage full, edits stay on the phone until there is room', async ({
  couple: { owner, partner },
  stack,
}) => {
  const error = owner.page.getByRole('alert');
  const addStoredBytes = (bytes) => stack.sql('UPDATE households SET record_bytes = record_bytes + $1', [bytes]);
  await addStoredBytes(2 ** 40);
  await renameHousehold(owner, 'The Old Mill by the River');
  await expect(error).toContainText('storage is full');
  await getButton(owner, 'Try again').click();
  await expect(getText(owner, 'There is still no room on the server.')).toBeVisible();

  await addStoredBytes(-(2 ** 40));
  await getButton(owner, 'Sync now').click();
  await expect(error).toBeHidden();
  await expectHouseholdName(partner, 'The Old Mill by the River');
});

test('a storage failure shows an error, and the write is retried', async ({ couple: { owner } }) => {
  const error = owner.page.getByRole('alert');
  await owner.setAirplaneMode(true);
  const freeSpace = await owner.page.evaluateHandle(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The disk is full.', 'QuotaExceededError');
    };
    return () => void (IDBObjectStore.prototype.put = put);
  });
  await renameHousehold(owner, 'The Old Mill');
  await expect(error).toContainText('This phone cannot save your changes.');

  await freeSpace.evaluate((free) => free());
  await getButton(owner, 'Try again').click();
  await expect(error).toBeHidden();
  await owner.restart();
  await expectHouseholdName(owner, 'The Old Mill');
});
