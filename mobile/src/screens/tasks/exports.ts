export { taskKind } from './kinds';
export { getTaskDestination } from './routes';
export { listTasksDueInRange } from './rules/queries';
