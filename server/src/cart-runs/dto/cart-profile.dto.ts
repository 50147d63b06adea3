import { ApiProperty } from '@nestjs/swagger';
import { CHAINS, type Chain } from '../../stores/chains';
import { CART_ADAPTERS, CREDENTIAL_SOURCES, type CartAdapterName, type CredentialSource } from '../cart-run.types';

export class CartApiPathsDto {
  session!: string;

  store!: string;

  items!: string;

  cart!: string;
}

/** Where the site's page holds its CSRF value or bearer token. The value itself never leaves the page. */
export class CredentialLocationDto {
  @ApiProperty({ enum: CREDENTIAL_SOURCES, enumName: 'CredentialSource' })
  source!: CredentialSource;

  name!: string;

  /** The request header that carries it. In `Authorization` it is sent as a bearer token. */
  header!: string;
}

export class CartProfileDto {
  @ApiProperty({ enum: CHAINS, enumName: 'Chain' })
  chain!: Chain;

  @ApiProperty({ enum: CART_ADAPTERS, enumName: 'CartAdapterName' })
  adapter!: CartAdapterName;

  /** The only origins on which the app runs its script and accepts messages. */
  pageOrigins!: string[];

  cartUrl!: string;

  checkoutUrl!: string;

  signInUrl!: string;

  /** Path prefixes on `pageOrigins` under which no script runs. */
  signInPaths!: string[];

  apiOrigin!: string;

  apiPaths!: CartApiPathsDto;

  credential!: CredentialLocationDto;

  /** The ISO 4217 code of the catalogue's prices. */
  currency!: string;
}
