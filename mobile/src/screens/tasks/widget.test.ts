import { beforeEach, describe, expect, it } from 'vitest';
import { openCouple } from '../../../../dev/testing/couple';
import { taskKind } from './kinds';
import { getTasksWidgetBody } from './widget';

let couple, records;

beforeEach(async () => {
  couple = await openCouple([taskKind]);
  records = couple.owner;
});

const getBody = (today = '2027-03-10') =>
  getTasksWidgetBody({ ...couple.getAreaContext(records), today, locale: 'en-GB' });

it('shows a message if there are no records', () => {
  expect(getBody()).toEqual({ message: 'Nothing for you to do' });
});

describe('with records', () => {
  it("omits the partner's tasks", () => {
    records.create(taskKind, { title: 'Mine', assignee: records.memberId, dueDate: '2027-03-10' });
    records.create(taskKind, { title: 'Ours', assignee: 'both' });
    records.create(taskKind, { title: 'Theirs', assignee: couple.partner.memberId });

    expect(getBody().rows.map(({ text }) => text)).toEqual(['Mine', 'Ours']);
  });

  it.each([
    ['2027-03-10', 'Tomorrow, 19:00', false],
    ['2027-03-11', 'Today, 19:00', false],
    ['2027-03-12', 'Overdue', true],
  ])('on %s, a task of 11 March shows "%s"', (today, detail, isWarning) => {
    records.create(taskKind, { title: 'Bins', assignee: 'both', dueDate: '2027-03-11', dueTime: '19:00' });

    expect(getBody(today).rows).toEqual([{ text: 'Bins', detail, isWarning }]);
  });
});
