import { IsBoolean, IsOptional } from 'class-validator';
import { IsText } from '../../http/validation.decorators';
import { ItemAmountDto } from '../../lists/dto/operation.dto';
import { MAX_NAME_LENGTH } from '../../parsing/limits';
import { IsBranchId } from '../../stores/dto/branch-id.decorator';
import { ProductMatchDto } from './product-match.dto';

export class MatchProductsDto extends ItemAmountDto {
  @IsBranchId()
  branchId!: string;

  /** The item. It may include an amount, which `quantity` and `unit` override. */
  @IsText('An item', 1, MAX_NAME_LENGTH)
  text!: string;

  /** The value of the row's field of this name. */
  @IsOptional()
  @IsBoolean()
  includesDefaultAmount?: boolean;
}

export class SearchProductsDto extends MatchProductsDto {
  /** What to search for. The other fields describe the item that a result would replace. */
  @IsText('A search', 1, MAX_NAME_LENGTH)
  query!: string;
}

export class CandidatesDto {
  /** Best first; empty when nothing is found. */
  candidates!: ProductMatchDto[];
}
