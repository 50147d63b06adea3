import { ApiProperty } from '@nestjs/swagger';
import { CHAINS, type Chain } from '../chains';

export class ChainDto {
  @ApiProperty({ enum: CHAINS, enumName: 'Chain' })
  id!: Chain;

  name!: string;

  siteUrl!: string | null;
}

export class StoreConfigDto {
  /** ISO 4217 code. */
  currency!: string;

  /** BCP 47 language tag. */
  locale!: string;

  chains!: ChainDto[];
}
