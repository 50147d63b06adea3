import { HttpStatus, Injectable } from '@nestjs/common';
import { InjectConfig } from '../config/inject-config.decorator';
import type { ServerConfig } from '../config/server-config';
import { ApiException } from '../errors/api.exception';
import { CHAINS } from '../stores/chains';
import type { BranchDto } from '../stores/dto/branch.dto';
import type { CartProfileDto } from './dto/cart-profile.dto';

@Injectable()
export class CartProfilesService {
  constructor(@InjectConfig() private readonly config: ServerConfig) {}

  getProfiles(): CartProfileDto[] {
    return CHAINS.flatMap(chain => {
      const profile = this.config[`CHAIN_${chain}_CART_PROFILE`];
      if (!profile) return [];
      const { storeIds: _storeIds, ...sharedFields } = profile;
      return { ...sharedFields, chain, currency: this.config.CURRENCY };
    });
  }

  /** Returns the id of `branch` on its chain's site. Throws when the chain has no profile. */
  getStoreId(branch: BranchDto): string {
    const profile = this.config[`CHAIN_${branch.chain}_CART_PROFILE`];
    if (!profile) {
      const message = `Cart fill isn't available at ${branch.chainName}.`;
      throw new ApiException(HttpStatus.CONFLICT, 'cartFillUnavailable', message);
    }
    return profile.storeIds[branch.id] ?? branch.id;
  }
}
