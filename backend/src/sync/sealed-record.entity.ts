import type { Stamp } from '@twofold/protocol';
import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { BigCount } from '../database/big-count';
import { Household } from '../roster/household.entity';

/** The winning version of a record. */
@Entity('records')
@Index('records_in_order', ['householdId', 'position'])
export class SealedRecord implements Stamp {
  @PrimaryColumn({ name: 'household_id', type: 'uuid' })
  @ForeignKey(() => Household, { name: 'records_household', onDelete: 'CASCADE' })
  householdId!: string;

  @PrimaryColumn('uuid')
  id!: string;

  /** Where this version stands in the household's commit order. */
  @BigCount('position')
  position!: number;

  /** Text, so that it compares and comes back exactly as on the phone. */
  @Column({ name: 'updated_at', type: 'text', collation: 'C' })
  updatedAt!: string;

  @Column('uuid')
  rev!: string;

  @Column('boolean')
  deleted!: boolean;

  @Column({ name: 'private_to', type: 'uuid', nullable: true })
  privateTo!: string | null;

  @Column('bytea')
  sealed!: Buffer;
}
