import { PickType } from '@nestjs/swagger';
import { IsInt, Max, Min } from 'class-validator';
import { MAX_SERVINGS } from '../../parsing/limits';
import { RecipeContentDto } from '../../recipes/dto/recipe-content.dto';

/** `ingredients` are for `servings`, and the response's amounts are for `targetServings`. */
export class ReviewDishDto extends PickType(RecipeContentDto, ['name', 'servings', 'ingredients']) {
  @Max(MAX_SERVINGS)
  @Min(1)
  @IsInt()
  targetServings!: number;
}
