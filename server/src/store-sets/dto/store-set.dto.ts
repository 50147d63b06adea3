import { applyDecorators } from '@nestjs/common';
import { ArrayMaxSize, IsArray } from 'class-validator';
import { CHAINS } from '../../stores/chains';
import { IsBranchId } from '../../stores/dto/branch-id.decorator';
import { BranchDto } from '../../stores/dto/branch.dto';

export function IsBranchIds(): PropertyDecorator {
  return applyDecorators(
    IsArray(),
    ArrayMaxSize(CHAINS.length, { message: 'Choose up to three stores.' }),
    IsBranchId({ each: true }),
  );
}

export class StoreSetDto {
  branches!: BranchDto[];

  /** The account has no defaults of its own, and `branches` are the household owner's. */
  isInherited!: boolean;
}

export class SaveStoreSetDto {
  /** At most one branch of each chain. An empty array clears the account's defaults. */
  @IsBranchIds()
  branchIds!: string[];
}
