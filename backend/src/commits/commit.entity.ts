import { Column, Entity, ForeignKey, PrimaryColumn } from 'typeorm';
import { BigCount } from '../database/big-count';
import { Household } from '../roster/household.entity';

/** A phone whose `head` has no row here resends everything, since the database may have been restored. */
@Entity('commits')
export class Commit {
  @PrimaryColumn({ name: 'household_id', type: 'uuid' })
  @ForeignKey(() => Household, { name: 'commits_household', onDelete: 'CASCADE' })
  householdId!: string;

  @PrimaryColumn('uuid')
  id!: string;

  @Column({ name: 'previous_id', type: 'uuid', nullable: true })
  previousId!: string | null;

  /** The commit wrote the records after this position, up to and including `position`. */
  @BigCount('previous_position')
  previousPosition!: number;

  @BigCount('position')
  position!: number;
}
