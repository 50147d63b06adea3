import { Transform } from 'class-transformer';
import { IsInt, IsOptional, Max, Min } from 'class-validator';
import { BranchDto } from '../../stores/dto/branch.dto';
import { ListItemDto } from './list-item.dto';

const MAX_VERSION = 2 ** 31 - 1;

export class CheapestTotalDto {
  branch!: BranchDto;

  totalCents!: number;

  /** The number of rows that `totalCents` leaves out because the branch lacks them. */
  missingCount!: number;

  /** The list or the prices have changed since the total was computed. */
  isOutdated!: boolean;
}

export class ListDto {
  id!: string;

  name!: string;

  ownerId!: string;

  isPrivate!: boolean;

  /** The subscription has lapsed and the reader is a member. */
  isReadOnly!: boolean;

  /** The branches at which the list is priced: its own, else its owner's defaults, else the household owner's. */
  branches!: BranchDto[];

  hasOwnBranches!: boolean;

  cheapestTotal!: CheapestTotalDto | null;

  version!: number;

  /** ISO 8601 time of the latest edit. */
  updatedAt!: string;
}

export class ListDeltaDto extends ListDto {
  /** `items` holds every item changed after this version. At 0, it is the whole list. */
  sinceVersion!: number;

  items!: ListItemDto[];

  /** ISO 8601, for correcting the client's clock. */
  serverTime!: string;
}

export class DeltaQueryDto {
  /** The list version that the client holds. */
  @IsOptional()
  @Transform(({ value }) => (typeof value === 'string' ? Number(value) : value))
  @IsInt()
  @Min(0)
  @Max(MAX_VERSION)
  since?: number;
}
