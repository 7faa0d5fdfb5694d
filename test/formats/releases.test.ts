import { type HouseholdContents, readContents } from '@twofold/dev/formats/contents';
import {
  decodeDiskImage,
  DUMP_FILE_NAME,
  FIXTURES_DIRECTORY,
  loadDiskImage,
  type PhoneFixture,
  readFixture,
} from '@twofold/dev/formats/fixture';
import { createAreaModules } from '@twofold/dev/testing/areaModules';
import { getSmartHomeStore } from '@twofold/mobile/src/services/smartHome/exports';
import { isSeeded } from '@twofold/mobile/src/services/store/kind';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  createPhone,
  createServer,
  createTestDatabase,
  reinstallWithKeys,
  syncPhones,
  type TestPhone,
  type TestServer,
} from '../faults/support';

const versions = readdirSync(FIXTURES_DIRECTORY).filter((name) => !name.startsWith('.'));

/** A later release may add fields and seeded records. Any other additional record is a revived tombstone or a duplicate. */
async function expectContents(phone: TestPhone, expected: HouseholdContents) {
  const contents = await readContents(phone.home);
  const additional = Object.entries(contents.records).filter(([key]) => !(key in expected.records));
  expect(contents).toMatchObject(expected);
  expect(additional.filter(([, record]) => !isSeeded(record))).toEqual([]);
  expect(phone.status.unreadable).toBe(0);
}

describe.each(versions)('data written by release %s', (version) => {
  const directory = join(FIXTURES_DIRECTORY, version);
  const fixture = readFixture(directory);
  let server: TestServer;

  async function launchPhone(phoneFixture?: PhoneFixture) {
    const phone = await createPhone(server, createAreaModules());
    phone.ports.clock.set(fixture.writtenAt);
    if (phoneFixture) loadDiskImage(phone.ports, decodeDiskImage(phoneFixture));
    return phone.launch();
  }

  beforeEach(async () => {
    server = createServer(await createTestDatabase());
  });

  describe('with the server stopped', () => {
    it.each(['owner', 'partner'])("the %s's phone opens every record and file", async (role) => {
      await expectContents(await launchPhone(fixture[role]), fixture[role].expectedContents);
    });

    it('the smart home connection is kept', async () => {
      const { ports } = await launchPhone(fixture.owner);
      expect(await getSmartHomeStore(ports).load()).toMatchObject(fixture.owner.smartHomeConfig);
    });
  });

  describe('with the dump restored and migrated', () => {
    beforeEach(() => server.restoreDump(join(directory, DUMP_FILE_NAME)));

    it('the recovery code brings every record and file to a new phone', async () => {
      const phone = await launchPhone();
      expect(await phone.recoverWithCode(fixture.partner.recoveryCode)).toBeNull();
      await syncPhones(phone);
      await expectContents(phone, fixture.partner.expectedContents);
    });

    it('unsent edits and files reach the server', async () => {
      const owner = await launchPhone(fixture.owner);
      const serverCopy = await reinstallWithKeys(server, owner);
      serverCopy.ports.clock.set(fixture.writtenAt);
      await syncPhones(owner, serverCopy);
      await expectContents(serverCopy, fixture.owner.expectedContents);
    });
  });
});
