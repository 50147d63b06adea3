import { Injectable } from '@nestjs/common';
import { InjectConfig } from '../config/inject-config.decorator';
import type { ServerConfig } from '../config/server-config';
import { CHAINS, type Chain } from './chains';
import type { ChainDto, StoreConfigDto } from './dto/store-config.dto';

@Injectable()
export class StoreConfigService {
  constructor(@InjectConfig() private readonly config: ServerConfig) {}

  getChain(chain: Chain): ChainDto {
    return {
      id: chain,
      name: this.config[`CHAIN_${chain}_NAME`],
      siteUrl: this.config[`CHAIN_${chain}_SITE_URL`] ?? null,
    };
  }

  getStoreConfig(): StoreConfigDto {
    return {
      currency: this.config.CURRENCY,
      locale: this.config.LOCALE,
      chains: CHAINS.map(chain => this.getChain(chain)),
    };
  }
}
