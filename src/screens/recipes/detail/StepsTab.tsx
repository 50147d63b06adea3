import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import pluralize from 'pluralize';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { RowCard } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { useKeepAwake } from '../../../hooks/useKeepAwake';
import type { RecipeDto } from '../../../services/generated';
import { RecipeSectionHeader } from '../RecipeSectionHeader';
import { StepNumber } from '../StepNumber';

export function StepsTab({ recipe, servings }: { recipe: RecipeDto; servings: number }) {
  const navigation = useNavigation();
  useKeepAwake();

  if (recipe.steps.length === 0) {
    return (
      <EmptyState illustration="cooking" title="No steps yet" message="This recipe has only its ingredients.">
        {!recipe.isReadOnly && (
          <Button
            label="Add steps"
            variant="secondary"
            onPress={() => navigation.navigate('RecipeEdit', { recipeId: recipe.id })}
          />
        )}
      </EmptyState>
    );
  }
  return (
    <>
      <RecipeSectionHeader title={pluralize('step', recipe.steps.length, true)}>
        <AppText variant="caption" color="textSecondary" className="pr-2">
          Screen stays on
        </AppText>
      </RecipeSectionHeader>
      {servings !== recipe.servings && (
        <Banner
          icon={Info}
          className="mb-3"
          message={`Any amounts in these steps are for ${recipe.servings}, not ${servings}.`}
        />
      )}
      <RowCard>
        {recipe.steps.map((step, index) => (
          <View key={index} accessible className="flex-row gap-3 p-4">
            <StepNumber index={index} />
            <AppText variant="reading" className="flex-1">
              {step}
            </AppText>
          </View>
        ))}
      </RowCard>
    </>
  );
}
