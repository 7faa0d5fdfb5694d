import { beforeEach, expect, test, vi } from 'vitest';
import { z } from 'zod';
import { openCouple } from '../../../../dev/testing/couple';
import { defineKind } from './kind';
import { defineSumIndex } from './sums';

const addendKind = defineKind({ name: 'addend', version: 1, schema: z.object({ key: z.string(), value: z.int() }) });
const getAddend = vi.fn(({ key, value }) => ({ key, value }));
const sumIndex = defineSumIndex(addendKind, getAddend);

let owner, partner, syncPhones, recordId, initialSums;

const readSums = () => Object.fromEntries(owner.getSums(sumIndex));

beforeEach(async () => {
  ({ owner, partner, syncPhones } = await openCouple([addendKind]));
  recordId = owner.create(addendKind, { key: 'a', value: 1 });
  owner.create(addendKind, { key: 'a', value: 2 });
  initialSums = owner.getSums(sumIndex);
});

test('sums the existing records by key', () => {
  expect(readSums()).toEqual({ a: 3 });
});

test('moves the value of an updated record to its new key', () => {
  owner.update(addendKind, recordId, { key: 'b' });
  expect(readSums()).toEqual({ a: 2, b: 1 });
});

test('subtracts a deleted record', () => {
  owner.remove(addendKind, recordId);
  expect(readSums()).toEqual({ a: 2 });
});

test('adds a record merged from the other phone', () => {
  partner.create(addendKind, { key: 'a', value: 4 });
  syncPhones();
  expect(readSums()).toEqual({ a: 7 });
});

test('returns the same snapshot while no record changes', () => {
  expect(owner.getSums(sumIndex)).toBe(initialSums);
});

test('reads only the created record after an edit', () => {
  getAddend.mockClear();
  owner.create(addendKind, { key: 'a', value: 4 });
  readSums();
  expect(getAddend).toHaveBeenCalledTimes(1);
});
