import { pairedPhones } from '@twofold/dev/testing/pairedPhones';
import fc from 'fast-check';
import { expect } from 'vitest';
import { histories } from './history';
import { Ledger } from './ledger';
import { noteKind, SimulatedPhone } from './phone';

async function play(history) {
  const ledger = new Ledger();
  const { server, phones: devices } = await pairedPhones([noteKind]);
  const phones = devices.map((device, number) => new SimulatedPhone(['owner', 'partner'][number], device, ledger));
  let backup = server.backUp();

  const steps = {
    edit: (phone, { edit }) => phone.edit(edit),
    sync: (phone, call) => phone.call('sync', call),
    push: (phone, call) => phone.call('push', call),
    frame: (phone, { skipped }) => phone.takeFrame(skipped),
    kill: (phone, { afterWrites }) => (phone.writesUntilKill = afterWrites),
    moveClock: (phone, { by }) => phone.device.ports.clock.advance(by),
    backUp: () => (backup = server.backUp()),
    restore: () => server.restore(backup),
  };

  for (const phone of phones) await phone.launch();
  for (const step of history) {
    const phone = phones[step.phone];
    await steps[step.type](phone, step);
    if (phone.isKilled) await phone.launch();
  }

  for (const phone of phones) phone.writesUntilKill = Infinity;
  for (const phone of [...phones, ...phones]) expect(await phone.home.syncer.sync()).toBe('synced');
  for (const phone of phones) {
    await phone.launch();
    expect(phone.home.syncer.status.getState().unsent).toBe(0);
  }
  expect(phones[0].texts()).toEqual(phones[1].texts());
  ledger.expectNothingLost(phones[0].texts());
}

/** Plays seeded histories. Each must end with both phones equal and no saved edit lost. */
export function simulate(options) {
  return fc.assert(fc.asyncProperty(histories, play), { seed: 2027, ...options });
}
