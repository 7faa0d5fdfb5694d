import { Column, Entity, ForeignKey, PrimaryColumn } from 'typeorm';
import { BigCount } from '../database/big-count';
import { Household } from '../roster/household.entity';

/** Kept as long as the household: a phone that names a commit which is not here has seen more than this database. */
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
