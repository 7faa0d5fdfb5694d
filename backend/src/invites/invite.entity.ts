import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { Household } from '../roster/household.entity';

@Entity('invites')
export class Invite {
  @PrimaryColumn({ name: 'token_hash', type: 'text', collation: 'C' })
  tokenHash!: string;

  @Index('invites_by_household')
  @Column({ name: 'household_id', type: 'uuid' })
  @ForeignKey(() => Household, { name: 'invites_household', onDelete: 'CASCADE' })
  householdId!: string;

  /** Null once used. A withdrawn, replaced or expired invite is deleted outright. */
  @Column({ type: 'bytea', nullable: true })
  sealed!: Buffer | null;

  @Column({ name: 'expires_at', type: 'timestamptz' })
  expiresAt!: Date;
}
