import { Controller, Get } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { SkipThrottle } from '@nestjs/throttler';
import type { HealthReply } from '@twofold/protocol';
import { from, map, throwError, timeout, type Observable } from 'rxjs';
import { DataSource } from 'typeorm';
import { OpenTo } from '../access/access.decorators';
import { ApiError } from '../errors/api-error';

const PATIENCE_MS = 3000;

@Controller('health')
export class HealthController {
  constructor(private readonly database: DataSource) {}

  @Get()
  @OpenTo('anyone')
  // A monitor that was told to slow down would take a sound server out of service.
  @SkipThrottle({ address: true, key: true })
  @ApiOperation({ summary: 'Check that the server and its database answer', security: [] })
  check(): Observable<HealthReply> {
    return from(this.database.query('SELECT 1')).pipe(
      timeout({ first: PATIENCE_MS, with: () => throwError(() => new ApiError('unavailable')) }),
      map(() => ({ status: 'ok' })),
    );
  }
}
