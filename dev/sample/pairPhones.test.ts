import { expect, it } from 'vitest';
import { samples } from '.';
import { ManualClock } from '../stand-ins/manualClock';
import { MEMORY_SERVER_URL, MemoryServer } from '../stand-ins/memoryBackend';
import { pairPhones } from './pairPhones';

it('leaves every sample file on both phones', async () => {
  const clock = new ManualClock();
  const server = new MemoryServer(clock);
  const connectBackend = (_serverUrl, deviceKey) => server.connect(deviceKey);
  const { owner, partner } = await pairPhones({ clock, connectBackend, serverUrl: MEMORY_SERVER_URL }, samples);

  expect(owner.files.length).toBeGreaterThan(0);
  expect(new Map(partner.files)).toEqual(new Map(owner.files));
});
