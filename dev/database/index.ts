export { createDatabaseIfMissing, createThrowawayDatabase, runSql, type ThrowawayDatabase } from './databases';
export { developmentDatabaseUrl } from './databaseUrl';
export { DatabaseSetupError } from './failures';
