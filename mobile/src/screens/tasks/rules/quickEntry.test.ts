import { expect, it } from 'vitest';
import { parseQuickEntry } from './quickEntry';

const WEDNESDAY_NOON = { date: '2027-03-10', time: '12:00' };
const UNSCHEDULED = { dueDate: null, dueTime: null, repeat: null, repeatInterval: 1 };

it.each([
  ['today', { dueDate: '2027-03-10' }],
  ['  TOMORROW ', { dueDate: '2027-03-11' }],
  ['on Friday', { dueDate: '2027-03-12' }],
  ['by monday', { dueDate: '2027-03-15' }],
  ['next week', { dueDate: '2027-03-15' }],
  ['in 2 weeks', { dueDate: '2027-03-24' }],
  ['at 19:30', { dueDate: '2027-03-10', dueTime: '19:30' }],
  ['7.15 am', { dueDate: '2027-03-11', dueTime: '07:15' }],
  ['tomorrow at 12am', { dueDate: '2027-03-11', dueTime: '00:00' }],
  ['12pm tomorrow', { dueDate: '2027-03-11', dueTime: '12:00' }],
  ['daily', { dueDate: '2027-03-10', repeat: 'daily' }],
  ['every 3 months', { dueDate: '2027-03-10', repeat: 'monthly', repeatInterval: 3 }],
  ['every Tuesday, 7pm', { dueDate: '2027-03-16', dueTime: '19:00', repeat: 'weekly' }],
  ['every other Wednesday', { dueDate: '2027-03-10', repeat: 'weekly', repeatInterval: 2 }],
])('parses the suffix "%s"', (suffix, expected) => {
  expect(parseQuickEntry(`Put the bins out ${suffix}`, WEDNESDAY_NOON)).toEqual({
    ...UNSCHEDULED,
    ...expected,
    title: 'Put the bins out',
  });
});

it.each([
  'Tomorrow',
  'Book a table for Friday',
  'Book a table for Friday at 7pm',
  'Call Mum next Friday',
  'Shop Monday or Tuesday',
  'Shop Monday, Tuesday',
  'Plan the Sunday roast',
  'Meet at 7',
  'Call tonight at 7:30',
  'Mix at 25:70',
  'Dust every 0 days',
])('keeps "%s" as the title', (title) => {
  expect(parseQuickEntry(title, WEDNESDAY_NOON)).toEqual({ ...UNSCHEDULED, title });
});
