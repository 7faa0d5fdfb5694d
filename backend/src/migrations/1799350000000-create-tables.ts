import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateTables1799350000000 implements MigrationInterface {
  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      CREATE TABLE households (
        id uuid PRIMARY KEY,
        owner_id uuid NOT NULL,
        partner_id uuid,
        invite_expires_at timestamptz,
        head uuid NOT NULL,
        position bigint NOT NULL,
        record_bytes bigint NOT NULL
      );

      CREATE TABLE devices (
        key_hash text COLLATE "C" PRIMARY KEY,
        household_id uuid CONSTRAINT devices_household REFERENCES households ON DELETE SET NULL,
        member_id uuid NOT NULL
      );
      CREATE INDEX devices_by_household ON devices (household_id);

      CREATE TABLE invites (
        token_hash text COLLATE "C" PRIMARY KEY,
        household_id uuid NOT NULL CONSTRAINT invites_household REFERENCES households ON DELETE CASCADE,
        sealed bytea,
        expires_at timestamptz NOT NULL
      );
      CREATE INDEX invites_by_household ON invites (household_id);

      CREATE TABLE commits (
        household_id uuid CONSTRAINT commits_household REFERENCES households ON DELETE CASCADE,
        id uuid,
        previous_id uuid,
        previous_position bigint NOT NULL,
        position bigint NOT NULL,
        PRIMARY KEY (household_id, id)
      );

      CREATE TABLE records (
        household_id uuid CONSTRAINT records_household REFERENCES households ON DELETE CASCADE,
        id uuid,
        position bigint NOT NULL,
        updated_at text COLLATE "C" NOT NULL,
        rev uuid NOT NULL,
        deleted boolean NOT NULL,
        private_to uuid,
        sealed bytea NOT NULL,
        PRIMARY KEY (household_id, id)
      );
      CREATE INDEX records_in_order ON records (household_id, position);

      CREATE TABLE uploads (
        id uuid PRIMARY KEY,
        household_id uuid NOT NULL CONSTRAINT uploads_household REFERENCES households ON DELETE CASCADE,
        file_id uuid NOT NULL,
        record_id uuid NOT NULL,
        bytes integer NOT NULL,
        unfinished_since timestamptz
      );
      CREATE UNIQUE INDEX uploads_by_file ON uploads (household_id, file_id) WHERE unfinished_since IS NULL;
      CREATE INDEX uploads_by_record ON uploads (household_id, record_id);
      CREATE INDEX uploads_unfinished ON uploads (household_id) WHERE unfinished_since IS NOT NULL;

      CREATE TABLE chunks (
        upload_id uuid CONSTRAINT chunks_upload REFERENCES uploads ON DELETE CASCADE,
        start integer,
        sealed bytea NOT NULL,
        PRIMARY KEY (upload_id, start)
      );

      -- Sealed bytes do not compress, so PostgreSQL need not try.
      ALTER TABLE records ALTER sealed SET STORAGE EXTERNAL;
      ALTER TABLE chunks ALTER sealed SET STORAGE EXTERNAL;
    `);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query('DROP TABLE chunks, uploads, records, commits, invites, devices, households');
  }
}
