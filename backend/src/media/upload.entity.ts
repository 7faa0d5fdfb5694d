import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { Household } from '../roster/household.entity';

/** One attempt to send a file. The first to finish is the file from then on. */
@Entity('uploads')
@Index('uploads_by_file', ['householdId', 'fileId'], { unique: true, where: 'unfinished_since IS NULL' })
@Index('uploads_by_record', ['householdId', 'recordId'])
@Index('uploads_unfinished', ['householdId'], { where: 'unfinished_since IS NOT NULL' })
export class Upload {
  @PrimaryColumn('uuid')
  id!: string;

  @Column({ name: 'household_id', type: 'uuid' })
  @ForeignKey(() => Household, { name: 'uploads_household', onDelete: 'CASCADE' })
  householdId!: string;

  @Column({ name: 'file_id', type: 'uuid' })
  fileId!: string;

  /** No foreign key, because a file may arrive before its record. */
  @Column({ name: 'record_id', type: 'uuid' })
  recordId!: string;

  /** Zero until it is finished. */
  @Column('integer')
  bytes!: number;

  @Column({ name: 'unfinished_since', type: 'timestamptz', nullable: true })
  unfinishedSince!: Date | null;
}
