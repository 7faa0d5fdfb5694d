import { Controller, Get, Header } from '@nestjs/common';
import { ApiOperation, ApiParam, ApiProduces } from '@nestjs/swagger';
import { OpenTo } from '../access/access.decorators';
import { JOIN_PAGE, JOIN_PAGE_POLICY } from './join-page';

@Controller('join')
export class JoinController {
  @Get(':token')
  @OpenTo('anyone')
  @Header('Content-Security-Policy', JOIN_PAGE_POLICY)
  @Header('Referrer-Policy', 'no-referrer')
  @ApiOperation({ summary: 'The page that an invite link shows in a browser', security: [] })
  @ApiParam({ name: 'token' })
  @ApiProduces('text/html')
  page(): string {
    return JOIN_PAGE;
  }
}
