import { beforeEach, expect, test, vi } from 'vitest';
import { MemoryServer } from '../../../../dev/stand-ins/memoryBackend';
import { SessionPhone } from '../../../../dev/testing/sessionPhone';
import { taskKind } from '../../screens/tasks/kinds';
import { getTaskReminders } from '../../screens/tasks/rules/reminders';
import { listDates } from '../../utils/dates';
import { BOTH } from '../household/people';
import { Session } from '../session/session';

const DUE_DATE = '2027-03-11';

let owner, partner;

function createPhone(server) {
  const phone = new SessionPhone(server);
  phone.session = new Session(phone.ports, [{ kinds: [taskKind], getReminders: getTaskReminders }]);
  return phone;
}

function createTask({ home }, dueDate, assignee = BOTH) {
  return home.records.create(taskKind, { title: dueDate, dueDate, assignee, hasReminder: true });
}

const getScheduledTitles = ({ ports }) => [...ports.notifications.scheduled.values()].map(({ title }) => title).sort();

async function syncPhones(...phones) {
  for (const { session } of phones) await session.syncOnce();
}

beforeEach(async () => {
  const server = new MemoryServer();
  owner = await createPhone(server).create();
  partner = await createPhone(server).join(await owner.invite());
});

test('an offline edit schedules its reminder', async () => {
  owner.ports.network.setConnected(false);

  createTask(owner, DUE_DATE);

  await vi.waitFor(() => expect(getScheduledTitles(owner)).toEqual([DUE_DATE]));
});

test("after syncOnce, a task assigned to the partner is scheduled on the partner's phone only", async () => {
  createTask(owner, DUE_DATE, partner.home.records.memberId);

  await syncPhones(owner, partner);

  expect(getScheduledTitles(owner)).toEqual([]);
  expect(getScheduledTitles(partner)).toEqual([DUE_DATE]);
});

test('of 100 future reminders, the soonest 60 are pending, without the one that the partner completed', async () => {
  const dueDates = listDates(DUE_DATE, 100);
  const [firstId] = dueDates.map((dueDate) => createTask(owner, dueDate));
  await syncPhones(owner, partner);

  const { records } = partner.home;
  records.update(taskKind, firstId, { doneAt: '2027-03-10T09:00:00.000Z', doneBy: records.memberId });
  await syncPhones(partner, owner);

  expect(getScheduledTitles(owner)).toEqual(dueDates.slice(1, 61));
});

test("the wipe after removal clears the partner's reminders", async () => {
  createTask(partner, DUE_DATE);
  await syncPhones(partner, owner);

  await owner.session.stopSharing();
  await syncPhones(partner);

  expect(getScheduledTitles(partner)).toEqual([]);
});
