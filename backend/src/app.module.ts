import { Module } from '@nestjs/common';
import { APP_FILTER, APP_GUARD, APP_PIPE } from '@nestjs/core';
import { ScheduleModule } from '@nestjs/schedule';
import { AccessModule } from './access/access.module';
import { MembershipGuard } from './access/membership.guard';
import { DatabaseModule } from './database/database.module';
import { ErrorFilter } from './errors/error.filter';
import { HealthModule } from './health/health.module';
import { Draining } from './http/draining';
import { InvitesModule } from './invites/invites.module';
import { JoinModule } from './join/join.module';
import { LiveModule } from './live/live.module';
import { LoggingModule } from './logging/logging.module';
import { MediaModule } from './media/media.module';
import { RateGuard } from './rates/rate.guard';
import { RatesModule } from './rates/rates.module';
import { RecoveryModule } from './recovery/recovery.module';
import { RosterModule } from './roster/roster.module';
import { SettingsModule } from './settings/settings.module';
import { SyncModule } from './sync/sync.module';
import { DtoPipe } from './validation/dto.pipe';

@Module({
  imports: [
    SettingsModule,
    LoggingModule,
    DatabaseModule,
    ScheduleModule.forRoot(),
    RatesModule,
    AccessModule,
    HealthModule,
    RosterModule,
    InvitesModule,
    RecoveryModule,
    SyncModule,
    LiveModule,
    MediaModule,
    JoinModule,
  ],
  providers: [
    // Rates come first, so that a caller over the limit costs no query.
    { provide: APP_GUARD, useExisting: RateGuard },
    { provide: APP_GUARD, useClass: MembershipGuard },
    { provide: APP_PIPE, useClass: DtoPipe },
    { provide: APP_FILTER, useClass: ErrorFilter },
    Draining,
  ],
})
export class AppModule {}
