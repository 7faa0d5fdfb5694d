import { MemoryServer } from '@twofold/dev/stand-ins/memoryBackend';
import { noteKind, SessionPhone } from '@twofold/dev/testing/sessionPhone';
import { beforeEach, expect, it } from 'vitest';
import { householdOf } from '../household/household';
import { repairRequestKind } from './recordRepair';

let server: MemoryServer;
let owner: SessionPhone;
let partner: SessionPhone;
let noteId: string;

const getServerHousehold = () => [...server.database.households.values()][0];

function corruptRecord(id: string) {
  getServerHousehold().records.get(id).envelope.sealed = 'AAAA';
}

async function syncPhones(...phones: SessionPhone[]) {
  for (const phone of [...phones, ...phones]) {
    phone.ports.clock.advance(5000);
    await phone.session.syncOnce();
    // Pushes what the phone wrote in response to the first sync.
    await phone.session.syncOnce();
  }
}

beforeEach(async () => {
  server = new MemoryServer();
  owner = await new SessionPhone(server).create();
  noteId = owner.home.records.create(noteKind, { text: 'Milk' });
  partner = await new SessionPhone(server).join(await owner.invite());
});

it('writes no request while nothing is damaged', async () => {
  await syncPhones(partner, owner);
  expect(owner.home.records.all(repairRequestKind)).toEqual([]);
});

it('repairs a damaged tombstone', async () => {
  owner.home.records.remove(noteKind, noteId);
  await syncPhones(owner);
  corruptRecord(noteId);

  await syncPhones(partner, owner);
  expect(partner.notes).toEqual(['Default']);
});

it('loses to a concurrent edit that is 1 ms later than the damaged version', async () => {
  owner.ports.clock.advance(60_000);
  owner.home.records.update(noteKind, noteId, { text: 'Oat milk' });
  const updatedAtMs = owner.ports.clock.now();
  await syncPhones(owner);
  corruptRecord(noteId);
  await syncPhones(partner);
  partner.ports.faults.set({ error: 'unreachable' });
  partner.ports.clock.set(new Date(updatedAtMs + 1).toISOString());
  partner.home.records.update(noteKind, noteId, { text: 'Soya milk' });
  await syncPhones(owner);
  partner.ports.faults.clear();

  await syncPhones(partner, owner);
  expect(owner.notes).toEqual(['Default', 'Soya milk']);
});

it('repairs the household record for a phone that is waiting for it', async () => {
  await syncPhones(owner);
  corruptRecord(householdOf(owner.home.records).id);
  partner.ports.storage.values.clear();

  await syncPhones(await partner.launch(), owner);
  expect(partner.state.stage).toBe('open');
});

it('writes one request for a version that no phone holds', async () => {
  owner.home.records.update(noteKind, noteId, { text: 'Oat milk' });
  await syncPhones(owner);
  corruptRecord(noteId);
  await syncPhones(partner);
  const requests = partner.home.records.all(repairRequestKind);

  await syncPhones(await partner.launch());
  expect(requests).toHaveLength(1);
  expect(partner.home.records.all(repairRequestKind)).toEqual(requests);
});
