export { expect } from '@playwright/test';
export { type Couple, test } from './fixtures';
export type { Phone } from './phone';
