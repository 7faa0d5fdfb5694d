export default {
  roots: ['<rootDir>/test'],
  testTimeout: 60_000,
  // Each test file has servers of its own, and a stock PostgreSQL takes 100 connections.
  maxWorkers: 2,
  transform: { '\\.ts$': 'ts-jest' },
};
