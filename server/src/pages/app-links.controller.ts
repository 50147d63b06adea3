import { Controller, Get } from '@nestjs/common';
import { ApiExcludeController } from '@nestjs/swagger';
import { Public } from '../auth/public.decorator';
import { InjectConfig } from '../config/inject-config.decorator';
import type { ServerConfig } from '../config/server-config';
import { createNotFoundException } from '../errors/api.exception';

/** The files through which iOS and Android let the app open this domain's invite links. */
@Controller('.well-known')
@Public()
@ApiExcludeController()
export class AppLinksController {
  constructor(@InjectConfig() private readonly config: ServerConfig) {}

  @Get('apple-app-site-association')
  getAppleAssociation(): object {
    const { APPLE_TEAM_ID, APPLE_BUNDLE_ID } = this.config;
    if (!APPLE_TEAM_ID) {
      throw createNotFoundException();
    }
    return {
      applinks: { details: [{ appIDs: [`${APPLE_TEAM_ID}.${APPLE_BUNDLE_ID}`], components: [{ '/': '/invite/*' }] }] },
    };
  }

  @Get('assetlinks.json')
  getAndroidAssetLinks(): object[] {
    const { ANDROID_CERTIFICATE_FINGERPRINTS, ANDROID_PACKAGE_NAME } = this.config;
    if (!ANDROID_CERTIFICATE_FINGERPRINTS) {
      throw createNotFoundException();
    }
    const fingerprints = ANDROID_CERTIFICATE_FINGERPRINTS.split(',').map(value => value.trim().toUpperCase());
    return [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: ANDROID_PACKAGE_NAME,
          sha256_cert_fingerprints: fingerprints,
        },
      },
    ];
  }
}
