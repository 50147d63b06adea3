import { ApiProperty } from '@nestjs/swagger';
import { IsUUID } from 'class-validator';
import { AISLES, type Aisle } from '../../foods/food.types';
import { RowDto } from '../../lists/dto/list-item.dto';
import { BranchDto } from '../../stores/dto/branch.dto';

export class PriceListDto {
  @IsUUID()
  listId!: string;
}

export class ComparisonRowDto extends RowDto {
  rowId!: string;

  checked!: boolean;

  @ApiProperty({ enum: AISLES, enumName: 'Aisle' })
  aisle!: Aisle;

  illustration!: string | null;

  /** The branches with the lowest line total. Empty when no branch is dearer. */
  cheapestBranchIds!: string[];
}

export class BranchTotalDto {
  branch!: BranchDto;

  /** The sum of the line totals of the rows that the branch has. */
  totalCents!: number;

  /** The total of the rows that every priced branch has. Null unless the branches lack different rows. */
  commonTotalCents!: number | null;

  /** `totalCents` minus the cheapest branch's. Null when the branch lacks more rows than that one. */
  extraCents!: number | null;

  missingRowIds!: string[];

  substitutedRowIds!: string[];

  lowConfidenceRowIds!: string[];

  /** Why the branch could not be priced, safe to show. Its rows then count as missing. */
  failureMessage!: string | null;
}

export class ComparisonDto {
  listId!: string;

  listName!: string;

  /** The list version that was priced. */
  version!: number;

  /** In the order of the list's branches. Empty when it has none. */
  totals!: BranchTotalDto[];

  /** The lowest total among the branches with the fewest missing rows. Null when no row has a price. */
  cheapestBranchId!: string | null;

  /** The number of rows in `commonTotalCents`. */
  commonRowCount!: number;

  /** The confirmed rows, checked or not, in aisle order. */
  rows!: ComparisonRowDto[];

  /** The number of rows left out because a conflict is unaccepted. */
  pendingCount!: number;

  /** ISO 8601 time of the oldest of the branches' catalogue imports. */
  pricesUpdatedAt!: string | null;
}
