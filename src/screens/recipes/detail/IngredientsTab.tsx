import pluralize from 'pluralize';
import { View } from 'react-native';
import { RowCard } from '../../../components/Card';
import { CheckPackNote } from '../../../components/CheckPackNote';
import { ServingsStepper } from '../../../components/ServingsStepper';
import type { RecipeDto } from '../../../services/generated';
import { formatIngredientAmount, formatIngredientName } from '../../../utils/recipes/recipeText';
import { scaleIngredients } from '../../../utils/recipes/scaling';
import { IngredientLine } from '../IngredientLine';
import { RecipeSectionHeader } from '../RecipeSectionHeader';

interface IngredientsTabProps {
  recipe: RecipeDto;
  servings: number;
  onChangeServings: (servings: number) => void;
}

export function IngredientsTab({ recipe, servings, onChangeServings }: IngredientsTabProps) {
  return (
    <>
      <RecipeSectionHeader title={pluralize('ingredient', recipe.ingredients.length, true)}>
        <ServingsStepper servings={servings} onChange={onChangeServings} />
      </RecipeSectionHeader>
      <RowCard className="mb-4">
        {scaleIngredients(recipe, servings).map((ingredient, index) => (
          <View key={index} accessible className="flex-row px-4">
            <IngredientLine
              amount={formatIngredientAmount(ingredient)}
              name={formatIngredientName(ingredient)}
              conflicts={ingredient.conflicts}
            />
          </View>
        ))}
      </RowCard>
      <CheckPackNote />
    </>
  );
}
