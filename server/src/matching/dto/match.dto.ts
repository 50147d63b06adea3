import {
  ArrayMaxSize,
  IsArray,
  IsNumber,
  IsOptional,
  IsPositive,
  IsString,
  Length,
  Max,
  MaxLength,
} from 'class-validator';
import { NormalizeText } from '../../http/normalize-text.decorator';
import { ProductMatchDto } from './product-match.dto';

export class MatchProductsDto {
  @Length(1, 100)
  branchId!: string;

  /** The item. It may include an amount, which `quantity` and `unit` override. */
  @NormalizeText()
  @Length(1, 200, { message: 'Enter an item of up to 200 characters.' })
  text!: string;

  @Max(1_000_000)
  @IsPositive()
  @IsNumber()
  @IsOptional()
  quantity?: number | null;

  @MaxLength(20)
  @IsString()
  @IsOptional()
  unit?: string | null;

  /** The `value` of each conflict accepted on the item. */
  @MaxLength(100, { each: true })
  @ArrayMaxSize(200)
  @IsArray()
  @IsOptional()
  acceptedConflicts?: string[];
}

export class SearchProductsDto extends MatchProductsDto {
  /** What to search for. The other fields describe the item that a result would replace. */
  @NormalizeText()
  @Length(1, 200, { message: 'Enter a search of up to 200 characters.' })
  query!: string;
}

export class CandidatesDto {
  /** Best first; empty when nothing is found. */
  candidates!: ProductMatchDto[];
}
