import { Injectable } from '@nestjs/common';
import type { PoolClient, QueryResultRow } from 'pg';
import { DataSource } from 'typeorm';

export interface PreparedStatement {
  /** Unique within the server. */
  name: string;
  text: string;
}

/**
 * Runs the statements of every poll and push on TypeORM's pool. TypeORM cannot name a statement, so it would build,
 * and PostgreSQL would parse and plan, each of them on every request.
 */
@Injectable()
export class PreparedStatementsService {
  constructor(private readonly database: DataSource) {}

  async queryRows<Row extends QueryResultRow>(statement: PreparedStatement, values: unknown[]): Promise<Row[]> {
    const queryRunner = this.database.createQueryRunner();
    try {
      const client = (await queryRunner.connect()) as PoolClient;
      return (await client.query<Row>({ ...statement, values })).rows;
    } finally {
      await queryRunner.release();
    }
  }
}
