export * from './convergence';
export * from './phone';
export * from './server';
export * from './tempDirectory';
