import { noteKind } from '@twofold/dev/testing/sessionPhone';
import { Unreachable } from '@twofold/mobile/src/services/ports/backend';
import { LIMITS } from '@twofold/protocol';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { createCouple, reinstallWithKeys, type TestPhone, useServer } from './support';

const HISTORY_COUNT = 12;
/** Two pages in each pass. */
const PAIR_COUNT = LIMITS.recordsPerPage + 20;

const server = useServer();

const edit = fc.record({
  action: fc.constantFrom('create', 'update', 'remove'),
  // Of the notes in commit order: some of the first page and some of the last.
  noteIndex: fc.integer({ min: -3, max: 2 }),
});

/** What happens before each pull request of the new phone. */
const histories = fc.array(
  fc.record({
    ownerEdits: fc.array(edit, { maxLength: 3 }),
    ownEdits: fc.array(edit, { maxLength: 1 }),
    isUnreachable: fc.constantFrom(false, false, false, true),
    stepsUntilKill: fc.option(fc.nat(5), { freq: 2 }),
  }),
  { minLength: 6, maxLength: 10 },
);

function listVersions({ home }: TestPhone) {
  const notes = home.replica.listEdits().filter(({ content }) => content.kind === noteKind.name);
  return notes.map(({ id, rev, deleted }) => `${id} ${rev} ${deleted}`).sort();
}

async function createHousehold() {
  const { owner, partner } = await createCouple(server);
  const { records } = owner.home;
  const noteIds = records.batch(() =>
    Array.from({ length: PAIR_COUNT }, () => {
      records.remove(noteKind, randomUUID());
      return owner.addNote('Initial');
    }),
  );
  await owner.session.syncOnce();
  return { owner, partner, noteIds };
}

function applyEdit(phone: TestPhone, noteIds: string[], { action, noteIndex }) {
  const { records } = phone.home;
  if (action === 'create') noteIds.push(phone.addNote('Created'));
  else if (action === 'update') records.update(noteKind, noteIds.at(noteIndex), { text: randomUUID() });
  else records.remove(noteKind, noteIds.splice(noteIndex, 1)[0]);
}

function runBeforeEachPull(phone: TestPhone, callback: () => Promise<void>) {
  const { connectBackend } = phone.ports;
  phone.ports.connectBackend = (serverUrl, deviceKey) => {
    const backend = connectBackend(serverUrl, deviceKey);
    const pull = backend.pull.bind(backend);
    backend.pull = (query) => callback().then(() => pull(query));
    return backend;
  };
}

it('a first sync ends with every version that the other phone has', async () => {
  const { owner, partner, noteIds } = await createHousehold();

  for (const steps of fc.sample(histories, { seed: 2027, numRuns: HISTORY_COUNT })) {
    const phone = await reinstallWithKeys(server, partner);
    runBeforeEachPull(phone, async () => {
      const step = steps.shift();
      if (!step) return;
      for (const ownerEdit of step.ownerEdits) applyEdit(owner, noteIds, ownerEdit);
      if (phone.state.stage === 'open') for (const ownEdit of step.ownEdits) applyEdit(phone, noteIds, ownEdit);
      if (step.stepsUntilKill !== null && !phone.wasKilled) phone.killAfter(step.stepsUntilKill);
      await owner.home.syncer.push();
      if (step.isUnreachable) throw new Unreachable();
    });
    await phone.launch();
    while (steps.length > 0) {
      await Promise.allSettled([phone.session.syncOnce()]);
      if (phone.wasKilled) await phone.launch();
    }

    await phone.launch();
    for (const { session } of [owner, phone, phone, owner]) expect(await session.syncOnce()).toBe('synced');
    expect(listVersions(phone)).toEqual(listVersions(owner));
  }
});
