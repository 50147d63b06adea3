import { Type } from 'class-transformer';
import {
  ArrayMaxSize,
  ArrayMinSize,
  IsArray,
  IsInt,
  IsNumber,
  IsObject,
  IsOptional,
  IsPositive,
  Length,
  Max,
  MaxLength,
  Min,
  ValidateNested,
} from 'class-validator';
import { NormalizeText } from '../../http/normalize-text.decorator';
import { MAX_UNIT_LENGTH } from '../../lists/list.types';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH, MAX_SERVINGS } from '../../parsing/limits';
import { MAX_INGREDIENT_COUNT, MAX_INGREDIENT_QUANTITY, MAX_STEP_COUNT, MAX_STEP_LENGTH } from '../recipe-limits';

const QUANTITY_MESSAGE = `Enter an amount above 0 and up to ${MAX_INGREDIENT_QUANTITY.toLocaleString('en')}.`;
const SERVINGS_MESSAGE = `Enter a number of servings from 1 to ${MAX_SERVINGS}.`;

export class IngredientDto {
  @Max(MAX_INGREDIENT_QUANTITY, { message: QUANTITY_MESSAGE })
  @IsPositive({ message: QUANTITY_MESSAGE })
  @IsNumber()
  @IsOptional()
  quantity!: number | null;

  @NormalizeText()
  @MaxLength(MAX_UNIT_LENGTH, { message: `Keep each unit to ${MAX_UNIT_LENGTH} characters.` })
  @IsOptional()
  unit!: string | null;

  @NormalizeText()
  @Length(1, MAX_NAME_LENGTH, { message: `Give each ingredient a name of up to ${MAX_NAME_LENGTH} characters.` })
  name!: string;

  @NormalizeText()
  @MaxLength(MAX_NOTE_LENGTH, { message: `Keep each note to ${MAX_NOTE_LENGTH} characters.` })
  @IsOptional()
  note!: string | null;
}

export class RecipeContentDto {
  @NormalizeText()
  @Length(1, MAX_NAME_LENGTH, { message: `Enter a name of up to ${MAX_NAME_LENGTH} characters.` })
  name!: string;

  @Max(MAX_SERVINGS, { message: SERVINGS_MESSAGE })
  @Min(1, { message: SERVINGS_MESSAGE })
  @IsInt({ message: SERVINGS_MESSAGE })
  servings!: number;

  @Type(() => IngredientDto)
  @ValidateNested({ each: true })
  @IsObject({ each: true })
  @ArrayMaxSize(MAX_INGREDIENT_COUNT, { message: `A recipe can have up to ${MAX_INGREDIENT_COUNT} ingredients.` })
  @ArrayMinSize(1, { message: 'Add at least one ingredient.' })
  @IsArray()
  ingredients!: IngredientDto[];

  @NormalizeText()
  @Length(1, MAX_STEP_LENGTH, { each: true, message: `Keep each step to ${MAX_STEP_LENGTH} characters.` })
  @ArrayMaxSize(MAX_STEP_COUNT, { message: `A recipe can have up to ${MAX_STEP_COUNT} steps.` })
  @IsArray()
  steps!: string[];
}
