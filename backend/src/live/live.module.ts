import { Module } from '@nestjs/common';
import { AccessModule } from '../access/access.module';
import { CommitsModule } from '../commits/commits.module';
import { DatabaseModule } from '../database/database.module';
import { RatesModule } from '../rates/rates.module';
import { SyncModule } from '../sync/sync.module';
import { LiveGateway } from './live.gateway';
import { RelayService } from './relay.service';
import { SwitchboardService } from './switchboard.service';

@Module({
  imports: [AccessModule, CommitsModule, DatabaseModule, RatesModule, SyncModule],
  providers: [LiveGateway, RelayService, SwitchboardService],
})
export class LiveModule {}
