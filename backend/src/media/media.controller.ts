import { Controller, Get, Head, HttpCode, HttpStatus, Param, Put, Query, Req, Res } from '@nestjs/common';
import { ApiBody, ApiConsumes, ApiOperation, ApiProduces } from '@nestjs/swagger';
import type { Request, Response } from 'express';
import { pipeline } from 'node:stream/promises';
import { Caller } from '../access/access.decorators';
import type { Member } from '../access/member';
import { declaredBytes } from '../http/json-body';
import { DownloadService } from './download.service';
import { FilePathDto, UploadQueryDto } from './dto/media.dto';
import type { Upload } from './upload.entity';
import { UploadService } from './upload.service';

const SEALED_BYTES = 'application/octet-stream';

const headersOf = ({ bytes }: Upload): object => ({ 'Content-Type': SEALED_BYTES, 'Content-Length': bytes });

@Controller('media/:fileId')
export class MediaController {
  constructor(
    private readonly uploads: UploadService,
    private readonly downloads: DownloadService,
  ) {}

  @Put()
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiOperation({ summary: 'Store a sealed file' })
  @ApiConsumes(SEALED_BYTES)
  @ApiBody({ schema: { type: 'string', format: 'binary' } })
  upload(
    @Caller() member: Member,
    @Param() { fileId }: FilePathDto,
    @Query() { record }: UploadQueryDto,
    @Req() request: Request,
  ): Promise<void> {
    // The connection has to outlive a refusal in mid-file, or the phone would never hear why.
    const body = request.iterator({ destroyOnReturn: false });
    return this.uploads.receive(member, { fileId, recordId: record, declaredBytes: declaredBytes(request), body });
  }

  @Head()
  @ApiOperation({ summary: 'Check that a file is here' })
  async check(@Caller() member: Member, @Param() { fileId }: FilePathDto, @Res() response: Response): Promise<void> {
    response.set(headersOf(await this.downloads.find(member, fileId))).end();
  }

  @Get()
  @ApiOperation({ summary: 'Fetch a sealed file' })
  @ApiProduces(SEALED_BYTES)
  async download(@Caller() member: Member, @Param() { fileId }: FilePathDto, @Res() response: Response): Promise<void> {
    const file = await this.downloads.find(member, fileId);
    await pipeline(this.downloads.read(file), response.set(headersOf(file)));
  }
}
