import { ApiProperty } from '@nestjs/swagger';
import { ArrayMaxSize, IsArray, IsIn, Length } from 'class-validator';
import { DIETS } from '../../avoidance/avoidance.types';
import { IsDisplayName } from '../../http/display-name.decorator';
import { NormalizeText } from '../../http/normalize-text.decorator';

const MAX_ENTRY_COUNT = 50;

export class SavePersonDto {
  @IsDisplayName()
  displayLabel!: string;

  /** Allergen ids, such as `tree-nuts`, or free text. */
  @NormalizeText()
  @Length(1, 60, { each: true, message: 'Keep each allergy to 60 characters.' })
  @ArrayMaxSize(MAX_ENTRY_COUNT, { message: `A person can have up to ${MAX_ENTRY_COUNT} allergies.` })
  @IsArray()
  allergies!: string[];

  @ApiProperty({ enum: DIETS, enumName: 'Diet', isArray: true })
  @IsIn(DIETS, { each: true })
  @ArrayMaxSize(DIETS.length)
  @IsArray()
  diets!: string[];

  @NormalizeText()
  @Length(1, 60, { each: true, message: 'Keep each dislike to 60 characters.' })
  @ArrayMaxSize(MAX_ENTRY_COUNT, { message: `A person can have up to ${MAX_ENTRY_COUNT} dislikes.` })
  @IsArray()
  dislikes!: string[];
}

export class PersonDto extends SavePersonDto {
  id!: string;
}
