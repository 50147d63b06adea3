import { Type } from 'class-transformer';
import { ArrayMaxSize, IsArray, IsObject, IsOptional, ValidateNested } from 'class-validator';
import { BranchMatchDto } from '../../lists/dto/list-item.dto';
import { ItemAmountDto } from '../../lists/dto/operation.dto';
import { IsText } from '../../http/validation.decorators';
import { LIST_FULL_MESSAGE, MAX_ITEM_COUNT } from '../../lists/list.types';
import { MAX_NAME_LENGTH } from '../../parsing/limits';
import { IsBranchId } from '../../stores/dto/branch-id.decorator';

export class ProposedItemDto extends ItemAmountDto {
  @IsText('An item', 1, MAX_NAME_LENGTH)
  text!: string;
}

export class PreviewItemsDto {
  /** One of the list's branches. Defaults to the first. */
  @IsOptional()
  @IsBranchId()
  branchId?: string;

  @ArrayMaxSize(MAX_ITEM_COUNT, { message: LIST_FULL_MESSAGE })
  @IsArray()
  @IsObject({ each: true })
  @ValidateNested({ each: true })
  @Type(() => ProposedItemDto)
  items!: ProposedItemDto[];
}

export class ExistingRowDto {
  rowId!: string;

  name!: string;

  /** The row's amount before the addition. */
  quantity!: number | null;

  unit!: string | null;
}

export class ItemPreviewDto {
  /** The match for the proposed amount alone. Null when the list has no branch. */
  match!: BranchMatchDto | null;

  /** The unchecked row that the item would join. */
  existingRow!: ExistingRowDto | null;
}

export class PreviewDto {
  /** One entry for each proposed item, in their order. */
  items!: ItemPreviewDto[];
}
