import { Type } from 'class-transformer';
import {
  ArrayMaxSize,
  IsArray,
  IsNumber,
  IsObject,
  IsString,
  Length,
  MaxLength,
  ValidateNested,
} from 'class-validator';
import { NormalizeText } from '../../http/normalize-text.decorator';
import { MAX_TEXT_LENGTH } from '../../parsing/limits';
import { MAX_CHANGE_REQUEST_LENGTH, MAX_PHOTO_COUNT, MAX_PHOTO_LINE_COUNT, MAX_URL_LENGTH } from '../recipe-limits';
import { RecipeContentDto } from './recipe-content.dto';
import { MarkedIngredientDto } from './recipe.dto';

export class ExtractRecipeDto {
  /** The address that the app downloaded `html` from. The server never requests it. */
  @MaxLength(MAX_URL_LENGTH, { message: 'That link is too long.' })
  url!: string;

  @IsString()
  html!: string;
}

export class RecipeTextDto {
  /** A whole recipe, or the description of a dish. */
  @Length(1, MAX_TEXT_LENGTH, { message: `Enter up to ${MAX_TEXT_LENGTH.toLocaleString('en')} characters.` })
  text!: string;
}

/** Coordinates are fractions of the upright image, with the origin at the top left. */
export class RecognizedLineDto {
  @MaxLength(1000)
  text!: string;

  @IsNumber()
  x!: number;

  @IsNumber()
  y!: number;

  @IsNumber()
  width!: number;

  @IsNumber()
  height!: number;
}

export class RecognizedPageDto {
  @Type(() => RecognizedLineDto)
  @ValidateNested({ each: true })
  @IsObject({ each: true })
  @ArrayMaxSize(MAX_PHOTO_LINE_COUNT, { message: 'That photo holds too much text. Photograph one recipe at a time.' })
  @IsArray()
  lines!: RecognizedLineDto[];
}

export class RecipePhotoTextDto {
  @Type(() => RecognizedPageDto)
  @ValidateNested({ each: true })
  @IsObject({ each: true })
  @ArrayMaxSize(MAX_PHOTO_COUNT, { message: `Choose up to ${MAX_PHOTO_COUNT} photos.` })
  @IsArray()
  pages!: RecognizedPageDto[];
}

/** An unsaved recipe for the user to review. */
export class RecipeDraftDto {
  /** Empty when the source has no title. */
  name!: string;

  /** Null when the source has no yield. */
  servings!: number | null;

  ingredients!: MarkedIngredientDto[];
  steps!: string[];
  illustration!: string;
}

export class RecipeChangeRequestDto {
  @Type(() => RecipeContentDto)
  @ValidateNested()
  @IsObject()
  recipe!: RecipeContentDto;

  @NormalizeText()
  @Length(1, MAX_CHANGE_REQUEST_LENGTH, {
    message: `Describe the change in up to ${MAX_CHANGE_REQUEST_LENGTH} characters.`,
  })
  request!: string;
}

export class ChangedRecipeDto {
  name!: string;
  servings!: number;
  ingredients!: MarkedIngredientDto[];
  steps!: string[];
}
