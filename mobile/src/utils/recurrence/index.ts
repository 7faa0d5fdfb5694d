export { expandRule, getNextOccurrenceDate } from './expand';
export * from './localDateTime';
export * from './rule';
