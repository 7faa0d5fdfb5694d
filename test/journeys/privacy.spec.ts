import type { Keys } from '@twofold/mobile/src/services/session/keyring';
import { execFileSync } from 'node:child_process';
import { expect, type Phone, test } from '../support';
import { acceptInvite, createHousehold, createInvite } from '../support/household';
import { ListPage } from '../support/lists';
import { decodeLayers } from '../support/decodeLayers';

const WORDS = ['Larkspur Lodge', 'Wilhelmina', 'Bartholomew', 'Pregnancy test', 'Gooseberries', 'Shopping', 'listItem'];
const [HOUSEHOLD, OWNER, PARTNER, OWNERS_ITEM, PARTNERS_ITEM] = WORDS;

/** Searches `bytes` for `WORDS`, and for each of `keys` in both its encoded and its decoded form. */
function findLeaks(bytes: Buffer, keys: string[]) {
  const readings = Buffer.concat(decodeLayers(bytes));
  return [
    ...[...WORDS, ...keys].filter((text) => readings.includes(text)),
    ...keys.filter((key) => readings.includes(Buffer.from(key, 'base64url'))),
  ];
}

async function readKeys({ page }: Phone) {
  const { keychain } = await page.evaluate(() => window.phone.readDisk());
  const { membership }: Keys = JSON.parse(new Map(keychain).get('session'));
  return [membership.deviceKey, membership.householdKey];
}

test('the search finds a word or a key under layers of hex and base64', () => {
  const key = Buffer.alloc(32, 'key');
  const record = Buffer.from(`x${btoa(JSON.stringify({ text: OWNERS_ITEM }))}`);
  const dump = Buffer.from(`1\t\\\\x${record.toString('hex')}\t\\\\x${key.toString('hex')}`);
  expect(findLeaks(dump, [key.toString('base64url')])).toEqual([OWNERS_ITEM, key.toString('base64url')]);
});

test("a dump of the database and the server's log hold no name, item, key or token", async ({ newPhone, stack }) => {
  const dumpDatabase = () => execFileSync('pg_dump', [stack.databaseUrl], { maxBuffer: Infinity });
  const [owner, partner] = await Promise.all([newPhone(), newPhone()]);
  await createHousehold(owner, HOUSEHOLD, OWNER);
  const link = await createInvite(owner);
  const dumpWithInvite = dumpDatabase();
  expect((await partner.page.request.get(link)).ok()).toBe(true);
  await acceptInvite(partner, link, PARTNER);

  await owner.restart();
  const [ownerList, partnerList] = await Promise.all([ListPage.open(owner), ListPage.open(partner)]);
  await ownerList.addItem(OWNERS_ITEM);
  await partnerList.addItem(PARTNERS_ITEM);
  await partnerList.getCheckbox(OWNERS_ITEM).click();
  await expect(ownerList.getCheckbox(OWNERS_ITEM)).toBeChecked();
  await expect(ownerList.getCheckbox(PARTNERS_ITEM)).toBeVisible();

  const [token, inviteSecret] = link.split('/').at(-1).split('#');
  const keys = [token, inviteSecret, ...(await readKeys(owner)), ...(await readKeys(partner))];
  const dumpAfterUse = dumpDatabase();
  expect(dumpAfterUse.length).toBeGreaterThan(dumpWithInvite.length);
  expect(findLeaks(dumpWithInvite, keys)).toEqual([]);
  expect(findLeaks(dumpAfterUse, keys)).toEqual([]);
  expect(stack.serverLog()).toContain('/accept');
  expect(findLeaks(Buffer.from(stack.serverLog()), keys)).toEqual([]);
});
