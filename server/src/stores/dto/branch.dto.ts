import { ApiProperty } from '@nestjs/swagger';
import { CHAINS, type Chain } from '../chains';

export class BranchDto {
  id!: string;

  @ApiProperty({ enum: CHAINS, enumName: 'Chain' })
  chain!: Chain;

  /** The display name of `chain`. */
  chainName!: string;

  name!: string;

  region!: string;

  /** ISO 8601 time of the last catalogue import. */
  pricesUpdatedAt!: string;
}
