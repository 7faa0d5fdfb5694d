import { addWatering } from '@twofold/mobile/src/screens/plants/edits/plants';
import { plantKind, plantsKinds } from '@twofold/mobile/src/screens/plants/kinds';
import { addDays } from '@twofold/mobile/src/utils/dates';
import type { Sample } from './sample';

const PLANTS = [
  { name: 'Basil', location: 'Kitchen', intervalDays: 2, daysSinceWatering: 2 },
  { name: 'Peace lily', location: 'Bedroom', intervalDays: 5, daysSinceWatering: 6 },
  { name: 'Rosemary', location: 'Balcony', intervalDays: 7, daysSinceWatering: 7 },
  { name: 'Fern', location: 'Bath', intervalDays: 4, daysSinceWatering: 3, note: 'Mist the leaves. No direct sun.' },
  { name: 'Monstera', location: 'Hall', intervalDays: 10, daysSinceWatering: 3 },
  { name: 'Cactus', location: 'Desk', intervalDays: 30, daysSinceWatering: 0 },
];

export const plantsSample: Sample = {
  kinds: plantsKinds,
  async fill({ owner: { records: ada }, partner: { records: ben }, today, sync }) {
    const plants = PLANTS.map((plant) => ({ ...plant, id: ada.create(plantKind, plant) }));
    await sync();

    for (const [plantIndex, { id, intervalDays, daysSinceWatering }] of plants.entries()) {
      const membersLatestFirst = plantIndex % 2 === 0 ? [ada, ben, ada] : [ben, ada, ben];
      for (const [index, records] of membersLatestFirst.entries()) {
        addWatering(records, id, addDays(today, -daysSinceWatering - index * intervalDays), today);
      }
    }
  },
};
