import { FIXTURES_DIRECTORY, loadDiskImage, readFixture } from '@twofold/dev/formats/fixture';
import { MemoryServer } from '@twofold/dev/stand-ins/memoryBackend';
import { areaKinds } from '@twofold/dev/testing/areaKinds';
import { SessionPhone } from '@twofold/dev/testing/sessionPhone';
import { join } from 'node:path';
import { setImmediate } from 'node:timers/promises';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { memberKind } from '../../../services/household/kinds';
import { defineCachedIndex } from '../../../services/store/kind';
import { openExportSource } from './exportSource';

describe('on a phone with format 1 pages and no keys', () => {
  const { owner } = readFixture(join(FIXTURES_DIRECTORY, '1.0.0'));
  let phone;

  beforeEach(async () => {
    phone = new SessionPhone(new MemoryServer(), [{ kinds: areaKinds }]);
    loadDiskImage(phone.ports, { storage: owner.storage, keychain: [], files: [] });
    await phone.launch();
  });

  it('leaves no page after a wipe that is requested during the migration', async () => {
    const firstWrite = new Promise((resolve) => (phone.ports.storage.beforeWrite = resolve));
    const pendingSource = openExportSource(phone.session, phone.ports);
    await firstWrite;

    await Promise.all([phone.session.startAfresh(), pendingSource]);

    expect(await phone.ports.storage.keys()).toEqual([]);
  });

  it('migrates once for two exports that overlap', async () => {
    const beforeWrite = vi.spyOn(phone.ports.storage, 'beforeWrite');

    await Promise.all([openExportSource(phone.session, phone.ports), openExportSource(phone.session, phone.ports)]);

    expect(beforeWrite.mock.calls.filter(([key]) => key === 'records.format')).toHaveLength(1);
  });

  it('does not write the page key cache after a wipe', async () => {
    const { records } = await openExportSource(phone.session, phone.ports);
    const membersByRole = defineCachedIndex('membersByRole', memberKind, ({ role }) => [role]);
    const endBusyPeriod = phone.ports.scheduler.startBusyPeriod();
    records.where(membersByRole, 'owner');

    await phone.session.startAfresh();
    endBusyPeriod();
    await setImmediate();

    expect(await phone.ports.storage.keys()).toEqual([]);
  });
});
