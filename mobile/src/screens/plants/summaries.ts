import type { Summary } from '../../navigation/summary';
import type { Plant } from './kinds';
import { formatPlantDetails } from './rules/labels';

export function summarizePlant(plant: Plant): Summary {
  return {
    title: plant.name,
    details: [formatPlantDetails(plant)],
    destination: { name: 'Plants', params: { highlightId: plant.id } },
  };
}
