import { beforeEach, describe, expect, it } from 'vitest';
import { openCouple } from '../../../../dev/testing/couple';
import { setPinned } from './edits/specialDays';
import { specialDayKind, specialDaysKinds } from './kinds';
import { getCountdownWidgetBody } from './widget';

let couple, records;

beforeEach(async () => {
  couple = await openCouple(specialDaysKinds);
  records = couple.owner;
});

const getBody = (today = '2027-03-10') =>
  getCountdownWidgetBody({ ...couple.getAreaContext(records), today, locale: 'en-GB' });

it('shows a message if there are no records', () => {
  expect(getBody()).toEqual({ message: 'Pin a special day to count down to it' });
});

describe('with records', () => {
  beforeEach(() => {
    const createDay = (title, date, type) =>
      records.create(specialDayKind, { title, date, type, yearly: type === 'birthday' });
    createDay('Not pinned', '2027-03-11', 'countdown');
    setPinned(records, createDay('Ben', '1991-03-12', 'birthday'), true);
    setPinned(records, createDay('Lisbon', '2027-04-01', 'countdown'), true);
  });

  it.each([
    ['2027-03-10', { value: '2', unit: 'days', label: 'Ben', caption: '12 Mar · Turns 36' }],
    ['2027-03-11', { value: '1', unit: 'day', label: 'Ben' }],
    ['2027-03-12', { value: 'Today', unit: null, label: 'Ben' }],
    ['2027-03-13', { value: '19', unit: 'days', label: 'Lisbon', caption: '1 Apr' }],
  ])('on %s, shows the soonest pinned day', (today, expected) => {
    expect(getBody(today).figure).toMatchObject(expected);
  });
});
