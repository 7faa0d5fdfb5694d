export { createDatabaseIfMissing, createThrowawayDatabase, runSql, type ThrowawayDatabase } from './databases';
export { developmentDatabaseUrl } from './databaseUrl';
export { DatabaseSetupError } from './failures';
export { dumpDatabase, restoreDatabase, runDeployScript } from './dumps';
