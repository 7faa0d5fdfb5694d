import { expect, it } from 'vitest';
import { getExitQuestion, getMembershipState } from './membership';

const owner = { id: 'a', role: 'owner' };
const partner = { id: 'b', role: 'partner' };

it.each([
  [owner, null, 'Erase household'],
  [owner, { members: [owner], invite: 'pending' }, 'Erase household'],
  [owner, { members: [owner, partner], invite: 'accepted' }, 'Stop sharing'],
  [partner, { members: [owner, partner], invite: 'accepted' }, 'Leave'],
  [partner, null, 'Leave'],
])('offers %j with roster %j the way out "%s"', (me, roster, label) => {
  expect(getExitQuestion(getMembershipState(me, roster), 'Home').confirmLabel).toBe(label);
});

it('names the partner once their profile has arrived', () => {
  expect(getExitQuestion('ownerSharing', 'Home', 'Ben').message).toMatch(/^Ben will be removed from Home/);
  expect(getExitQuestion('ownerSharing', 'Home').message).toMatch(/^Your partner will be removed/);
});
