import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { Household } from '../roster/household.entity';

@Entity('recovery_entries')
export class RecoveryEntry {
  @PrimaryColumn({ name: 'household_id', type: 'uuid' })
  @ForeignKey(() => Household, { name: 'recovery_entries_household', onDelete: 'CASCADE' })
  householdId!: string;

  @PrimaryColumn({ name: 'member_id', type: 'uuid' })
  memberId!: string;

  @Index('recovery_entries_by_proof', { unique: true })
  @Column({ name: 'proof_hash', type: 'text', collation: 'C' })
  proofHash!: string;

  /** The household key, encrypted under a key derived from the recovery code. */
  @Column({ type: 'bytea' })
  sealed!: Buffer;
}
