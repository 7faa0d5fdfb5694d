import { listsSample } from './lists';
import type { Sample } from './sample';

export const samples: readonly Sample[] = [
  // One line for each module.
  listsSample,
];
