import { Column, Entity, ForeignKey, PrimaryColumn } from 'typeorm';
import { Upload } from './upload.entity';

@Entity('chunks')
export class Chunk {
  @PrimaryColumn({ name: 'upload_id', type: 'uuid' })
  @ForeignKey(() => Upload, { name: 'chunks_upload', onDelete: 'CASCADE' })
  uploadId!: string;

  /** How many bytes of the file come before it. */
  @PrimaryColumn('integer')
  start!: number;

  @Column('bytea')
  sealed!: Buffer;
}
