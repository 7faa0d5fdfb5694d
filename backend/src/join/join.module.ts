import { Module } from '@nestjs/common';
import { AppLinksController } from './app-links.controller';
import { JoinController } from './join.controller';

@Module({ controllers: [JoinController, AppLinksController] })
export class JoinModule {}
