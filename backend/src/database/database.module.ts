import { Module } from '@nestjs/common';
import { TypeOrmModule, type TypeOrmModuleOptions } from '@nestjs/typeorm';
import { DataSource, type DataSourceOptions } from 'typeorm';
import { logFault } from '../logging/log-fault';
import { MIGRATIONS } from '../migrations';
import { Settings } from '../settings/settings';
import { CONNECTION_OPTIONS } from './connection';
import { codeOf } from './failures';
import { PreparedStatementsService } from './prepared-statements.service';

function databaseOptions({ DATABASE_URL }: Settings): TypeOrmModuleOptions {
  return {
    type: 'postgres',
    url: DATABASE_URL,
    extra: CONNECTION_OPTIONS,
    autoLoadEntities: true,
    migrations: MIGRATIONS,
    installExtensions: false,
    poolErrorHandler: (error) => logFault('An idle database connection was lost', error),
    toRetry: () => false,
  };
}

async function openDatabase(options?: DataSourceOptions): Promise<DataSource> {
  const database = new DataSource(options as DataSourceOptions);
  await database.initialize().catch((error: Error) => {
    throw new Error(`the database at DATABASE_URL cannot be opened (${error.message || codeOf(error)})`);
  });
  // Instances that start together take turns, and the later ones find nothing left to do.
  await database.transaction(async (turn) => {
    await turn.query('SET LOCAL idle_in_transaction_session_timeout = 0');
    await turn.query("SELECT pg_advisory_xact_lock(hashtext('twofold migrations'))");
    await database.runMigrations({ transaction: 'all' });
  });
  return database;
}

@Module({
  imports: [
    TypeOrmModule.forRootAsync({ inject: [Settings], useFactory: databaseOptions, dataSourceFactory: openDatabase }),
  ],
  providers: [PreparedStatementsService],
  exports: [PreparedStatementsService],
})
export class DatabaseModule {}
