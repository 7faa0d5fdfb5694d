import { IsId } from '../../validation/formats';

export class FilePathDto {
  @IsId()
  fileId!: string;
}

export class UploadQueryDto {
  @IsId()
  record!: string;
}
