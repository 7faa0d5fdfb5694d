import { Column, Entity, Index, JoinColumn, ManyToOne, PrimaryColumn } from 'typeorm';
import { Household } from '../roster/household.entity';

@Entity('devices')
export class Device {
  @PrimaryColumn({ name: 'key_hash', type: 'text', collation: 'C' })
  keyHash!: string;

  /** Null once the member has gone. The row stays, so that the phone can always be told to wipe itself. */
  @Index('devices_by_household')
  @Column({ name: 'household_id', type: 'uuid', nullable: true })
  householdId!: string | null;

  @ManyToOne(() => Household, { onDelete: 'SET NULL' })
  @JoinColumn({ name: 'household_id', foreignKeyConstraintName: 'devices_household' })
  household?: Household | null;

  @Column({ name: 'member_id', type: 'uuid' })
  memberId!: string;
}
