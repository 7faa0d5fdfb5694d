import { Controller, Get } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { OpenTo } from '../access/access.decorators';
import { Settings } from '../settings/settings';

const APP_ID = 'app.twofold';

/** Lets the phone open invite links straight in the app. A platform whose signer is not set is vouched for by nobody. */
@Controller('.well-known')
export class AppLinksController {
  constructor(private readonly settings: Settings) {}

  @Get('apple-app-site-association')
  @OpenTo('anyone')
  @ApiOperation({ summary: 'Universal links on iOS', security: [] })
  apple(): object {
    const team = this.settings.APPLE_TEAM_ID;
    return { applinks: { details: team ? [{ appIDs: [`${team}.${APP_ID}`], components: [{ '/': '/join/*' }] }] : [] } };
  }

  @Get('assetlinks.json')
  @OpenTo('anyone')
  @ApiOperation({ summary: 'App links on Android', security: [] })
  android(): object[] {
    const fingerprints = this.settings.ANDROID_CERT_FINGERPRINTS;
    if (fingerprints.length === 0) return [];
    const target = { namespace: 'android_app', package_name: APP_ID, sha256_cert_fingerprints: fingerprints };
    return [{ relation: ['delegate_permission/common.handle_all_urls'], target }];
  }
}
