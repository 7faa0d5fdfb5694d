export * from './envelope';
export * from './errors';
export * from './limits';
export * from './messages';
