import { expect, test } from 'vitest';
import { openAction } from './actions';

const AREAS = [{ id: 'lists', home: 'Lists', pages: { Lists: null, List: null } }];

function getOpenHomeParams(tab) {
  return openAction(AREAS, { name: 'Lists' }, { index: 0, routes: [{ name: 'today' }, { name: 'lists', ...tab }] })
    .payload.params;
}

test.each([
  ['has never changed', {}],
  ['is back at its home', { params: { screen: 'List' }, state: { routes: [{ name: 'Lists' }] } }],
])('opening a home only switches the tab if its stack %s', (_, tab) => {
  expect(getOpenHomeParams(tab)).toBeUndefined();
});

test.each([
  ['has a page above its home', { state: { routes: [{ name: 'Lists' }, { name: 'List' }] } }],
  ['has parameters on its home', { state: { routes: [{ name: 'Lists', params: { highlightId: 'a' } }] } }],
  ['is about to open another page', { params: { screen: 'List' } }],
])('opening a home navigates in its stack if that %s', (_, tab) => {
  expect(getOpenHomeParams(tab)).toMatchObject({ screen: 'Lists', pop: true });
});

test('opening a page of the current tab addresses its stack directly', () => {
  const destination = { name: 'List', params: { listId: 'a' } };

  expect(openAction(AREAS, destination, { index: 0, routes: [{ name: 'lists' }] }).payload).toEqual({
    ...destination,
    pop: true,
  });
});
