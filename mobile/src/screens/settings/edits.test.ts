import { expect, it } from 'vitest';
import { openCouple } from '../../../../dev/testing/couple';
import { householdOf } from '../../services/household/household';
import { setModuleVisible, updateHousehold } from './edits';

it('hides a module for both, and leaves other hidden modules alone', async () => {
  const { owner, partner, syncPhones } = await openCouple([]);
  setModuleVisible(partner, 'fromANewerApp', false);
  syncPhones();

  setModuleVisible(owner, 'lists', false);
  setModuleVisible(owner, 'lists', false);
  syncPhones();
  expect(householdOf(partner).hiddenModules).toEqual(['fromANewerApp', 'lists']);

  setModuleVisible(partner, 'lists', true);
  syncPhones();
  expect(householdOf(owner).hiddenModules).toEqual(['fromANewerApp']);
});

it('changes only what it is given', async () => {
  const { owner } = await openCouple([]);
  updateHousehold(owner, { currency: 'CHF' });
  expect(householdOf(owner)).toMatchObject({ name: 'Home', currency: 'CHF' });
});
