import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateRecoveryEntries1799350000002 implements MigrationInterface {
  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      CREATE TABLE recovery_entries (
        household_id uuid CONSTRAINT recovery_entries_household REFERENCES households ON DELETE CASCADE,
        member_id uuid,
        proof_hash text COLLATE "C" NOT NULL,
        sealed bytea NOT NULL,
        PRIMARY KEY (household_id, member_id)
      );
      CREATE UNIQUE INDEX recovery_entries_by_proof ON recovery_entries (proof_hash);
    `);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query('DROP TABLE recovery_entries');
  }
}
