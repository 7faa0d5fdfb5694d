import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { MemoryServer } from '../../../../dev/stand-ins/memoryBackend';
import { EMPTY_VOICE_STATE } from '../../../../dev/stand-ins/memoryVoice';
import { createVoiceCouple, VoicePhone } from '../../../../dev/testing/voicePhone';
import { removeItem, setTicked } from '../../screens/lists/edits/items';
import { listItemKind } from '../../screens/lists/kinds';
import { setModuleVisible } from '../../screens/settings/edits';
import { VOICE_REPLIES } from './replies';

let server, speaker, partner;

const getVoiceState = (phone) => phone.ports.voice.state.getState();
const tickFirstItem = (phone) => setTicked(phone.home.records, phone.items[0].id, true);
const deleteFirstItem = (phone) => removeItem(phone.home.records, phone.items[0]);
const renameFirstItem = (phone) => phone.home.records.update(listItemKind, phone.items[0].id, { text: 'Duck eggs' });

async function expectRowsAfterSync(expected) {
  for (const phone of [speaker, partner, speaker, partner]) await phone.runApp();
  expect([speaker.rows, partner.rows]).toEqual([expected, expected]);
}

function writeInboxFile(entry) {
  const createdAt = new Date(speaker.ports.clock.now()).toISOString();
  speaker.ports.voice.writeInboxFile(crypto.randomUUID(), { createdAt, ...entry });
}

beforeEach(async () => {
  server = new MemoryServer();
  ({ speaker, partner } = await createVoiceCouple(server));
});

afterEach(() => vi.restoreAllMocks());

describe('the iOS intent', () => {
  test("reaches the partner before the speaker's app runs", async () => {
    const reply = await speaker.runIntent('eggs');
    await partner.runApp();

    expect(reply).toBe('Added eggs to your shopping list.');
    expect([speaker.rows, partner.rows]).toEqual([[], ['eggs']]);
  });

  test.each([
    ['no signal', { error: 'unreachable' }],
    ['a lost response', { losesReplies: true }],
    ['a 401', { error: 'unauthorized' }],
    ['a 507', { error: 'storage_full' }],
  ])('queues the item after %s, and it appears once', async (_name, faults) => {
    speaker.ports.faults.set(faults);
    expect(await speaker.runIntent('eggs')).toBe(VOICE_REPLIES.queued('eggs'));
    speaker.ports.faults.clear();

    await expectRowsAfterSync(['eggs']);
  });

  test.each([
    ['empty', ' \n '],
    ['tooLong', 'a'.repeat(201)],
  ])('rejects a transcript as %s', async (outcome, transcript) => {
    expect(await speaker.runIntent(transcript)).toBe(VOICE_REPLIES[outcome]());
    await expectRowsAfterSync([]);
  });

  test('needs a household', async () => {
    expect(await new VoicePhone(server).runIntent('eggs')).toBe(VOICE_REPLIES.noHousehold());
  });
});

describe('the import', () => {
  test('replaces the posted transcript with a name and a quantity', async () => {
    await speaker.runIntent('two litres of milk');
    await partner.runApp();

    await expectRowsAfterSync(['2 l milk']);
  });

  test('shows the item without a connection', async () => {
    speaker.ports.network.setConnected(false);
    await speaker.runIntent('eggs');
    await speaker.runApp();

    expect(speaker.rows).toEqual(['eggs']);
    expect(getVoiceState(speaker).inbox).toEqual([]);
  });

  test('keeps the time of the phrase as createdAt', async () => {
    writeInboxFile({ text: 'eggs', createdAt: '2027-01-02T03:04:05.678Z' });
    await speaker.runApp();

    expect(speaker.items[0].createdAt).toBe('2027-01-02T03:04:05.678Z');
  });

  describe.each([
    ['after', true],
    ['before', false],
  ])('%s the pull', (_timing, isConnected) => {
    test.each([
      ['tick', tickFirstItem, ['✓ 6 eggs']],
      ['deletion', deleteFirstItem, []],
      ['edit', renameFirstItem, ['Duck eggs']],
    ])("keeps the partner's %s", async (_name, editItem, expected) => {
      await speaker.runIntent('6 eggs');
      await partner.runApp();
      editItem(partner);
      await partner.runApp();

      speaker.ports.clock.advance(3_600_000);
      if (!isConnected) speaker.ports.faults.set({ error: 'unreachable' });
      await speaker.runApp();
      speaker.ports.faults.clear();

      await expectRowsAfterSync(expected);
    });
  });

  test('keeps the file while the record cannot be saved', async () => {
    vi.spyOn(console, 'error').mockReturnValue();
    vi.spyOn(speaker.ports.storage, 'write').mockRejectedValue(new Error('Disk full'));
    writeInboxFile({ text: 'eggs' });
    await speaker.runApp();

    expect(getVoiceState(speaker).inbox).toHaveLength(1);
  });

  test('adds nothing when a kill left an imported file in the inbox', async () => {
    writeInboxFile({ text: '6 eggs' });
    const { inbox } = getVoiceState(speaker);
    await speaker.runApp();
    speaker.ports.voice.state.setState({ inbox });

    await expectRowsAfterSync(['6 eggs']);
  });

  test.each([
    ['a damaged file', { text: 7 }],
    ['an over-long text', { text: 'a'.repeat(201) }],
    ["another household's entry", { text: 'tea', listId: crypto.randomUUID() }],
  ])('discards %s and imports the other files', async (_name, entry) => {
    writeInboxFile(entry);
    writeInboxFile({ text: 'eggs' });

    await expectRowsAfterSync(['eggs']);
    expect(getVoiceState(speaker).inbox).toEqual([]);
  });

  test.each([
    ['an Android entry', { needsReply: true }, VOICE_REPLIES.added('eggs')],
    ['an over-long Android entry', { needsReply: true, text: 'a'.repeat(201) }, VOICE_REPLIES.tooLong()],
    ['an old Android entry', { needsReply: true, createdAt: '2020-01-01T00:00:00Z' }, null],
    ['an iOS entry', {}, null],
  ])('selects the spoken reply for %s', async (_name, entry, expected) => {
    writeInboxFile({ text: 'eggs', ...entry });
    await speaker.runApp();

    expect(getVoiceState(speaker).spokenText).toBe(expected);
  });
});

describe('while Lists is hidden', () => {
  async function setListsVisible(isVisible) {
    setModuleVisible(partner.home.records, 'lists', isVisible);
    await partner.runApp();
    await speaker.runApp();
  }

  beforeEach(() => setListsVisible(false));

  test('the iOS intent rejects the item', async () => {
    expect(await speaker.runIntent('eggs')).toMatch(/^Lists is hidden/);
    await expectRowsAfterSync([]);
  });

  test('the import rejects an Android entry aloud', async () => {
    writeInboxFile({ text: 'eggs', needsReply: true });

    await expectRowsAfterSync([]);
    expect(getVoiceState(speaker).spokenText).toMatch(/^Lists is hidden/);
  });

  test.each([
    ['an item that Siri has confirmed', {}],
    ['an Android entry that is too old for a reply', { needsReply: true, createdAt: '2020-01-01T00:00:00Z' }],
  ])('the import keeps %s', async (_name, entry) => {
    writeInboxFile({ text: 'eggs', ...entry });

    await expectRowsAfterSync(['eggs']);
  });

  test('showing it again enables the iOS intent', async () => {
    await setListsVisible(true);

    expect(await speaker.runIntent('eggs')).toBe(VOICE_REPLIES.added('eggs'));
  });
});

describe('a restored server', () => {
  test('receives an item again that it had accepted from the intent', async () => {
    const backup = server.backUp();
    await speaker.runIntent('eggs');
    server.restore(backup);

    await expectRowsAfterSync(['eggs']);
  });

  test('that has readmitted a former partner does not receive the item from the intent', async () => {
    const backup = server.backUp();
    await speaker.session.stopSharing();
    await speaker.runApp();
    server.restore(backup);

    expect(await speaker.runIntent('eggs')).toBe(VOICE_REPLIES.queued('eggs'));
    await partner.runApp();
    expect(partner.rows).toEqual([]);
  });
});

describe('a name that is already on the list', () => {
  beforeEach(async () => {
    await speaker.typeItems('Eggs');
    await partner.runApp();
  });

  test('leaves one row', async () => {
    await speaker.runIntent('eggs');
    await speaker.runIntent('egg');

    await expectRowsAfterSync(['Eggs']);
  });

  test('is added if the partner has ticked it, even when only the push succeeds', async () => {
    tickFirstItem(partner);
    await partner.runApp();
    speaker.ports.faults.set({ only: ['pull'], error: 'unreachable' });
    await speaker.runIntent('eggs');
    await speaker.runApp();
    await speaker.home.syncer.push();
    await speaker.session.start();
    speaker.ports.faults.clear();

    await expectRowsAfterSync(['✓ Eggs', 'eggs']);
  });
});

test('a wipe clears the config, the item names and the inbox', async () => {
  await partner.runIntent('eggs');
  await partner.session.leave(async () => true);

  expect(getVoiceState(partner)).toEqual(EMPTY_VOICE_STATE);
});
