import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { CommitsModule } from '../commits/commits.module';
import { RosterModule } from '../roster/roster.module';
import { Invite } from './invite.entity';
import { InvitesController } from './invites.controller';
import { InvitesService } from './invites.service';

@Module({
  imports: [TypeOrmModule.forFeature([Invite]), CommitsModule, RosterModule],
  controllers: [InvitesController],
  providers: [InvitesService],
})
export class InvitesModule {}
