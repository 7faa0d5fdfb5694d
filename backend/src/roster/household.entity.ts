import { Column, Entity, PrimaryColumn } from 'typeorm';
import { BigCount } from '../database/big-count';

/** Holds all that an idle poll reports. Every write to a household locks this row, which puts its commits in order. */
@Entity('households')
export class Household {
  @PrimaryColumn('uuid')
  id!: string;

  @Column({ name: 'owner_id', type: 'uuid' })
  ownerId!: string;

  @Column({ name: 'partner_id', type: 'uuid', nullable: true })
  partnerId!: string | null;

  @Column({ name: 'invite_expires_at', type: 'timestamptz', nullable: true })
  inviteExpiresAt!: Date | null;

  /** The latest commit. */
  @Column('uuid')
  head!: string;

  /** How many versions of records have been written. A cursor is such a count. */
  @BigCount('position')
  position!: number;

  @BigCount('record_bytes')
  recordBytes!: number;
}
