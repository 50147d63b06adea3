import { IsOptional, IsString, MaxLength } from 'class-validator';
import { NormalizeText } from '../../http/normalize-text.decorator';

export class SearchBranchesDto {
  /** Words of a chain, branch or region name. Without it, every branch is returned. */
  @NormalizeText()
  @MaxLength(100, { message: 'Keep the search to 100 characters.' })
  @IsString()
  @IsOptional()
  query?: string;
}
