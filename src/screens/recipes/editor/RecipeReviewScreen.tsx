import { useState } from 'react';
import { View } from 'react-native';
import { v4 as createUuid } from 'uuid';
import { AppText } from '../../../components/AppText';
import { useAccount } from '../../../hooks/account/useAccount';
import { useCreateRecipe } from '../../../hooks/recipes/useRecipeMutations';
import type { ScreenProps } from '../../../navigation/types';
import type { RecipeContentDto } from '../../../services/generated';
import { describeSource } from '../../../utils/recipes/recipeText';
import { RecipePicture } from '../RecipePicture';
import { RecipeEditor } from './RecipeEditor';

/** Every import ends here before anything is saved. Without parameters it is a blank recipe. */
export function RecipeReviewScreen({ navigation, route }: ScreenProps<'RecipeReview'>) {
  const { draft, sourceType = 'text', sourceUrl = null } = route.params ?? {};
  const { defaultServings } = useAccount();
  const creation = useCreateRecipe();
  const [id] = useState(() => createUuid());

  function saveRecipe(content: RecipeContentDto, allowLeaving: () => void) {
    function openSavedRecipe() {
      allowLeaving();
      navigation.replace('RecipeDetail', { recipeId: id });
    }
    creation.mutate({ ...content, id, sourceType, sourceUrl }, { onSuccess: openSavedRecipe });
  }

  return (
    <RecipeEditor
      title={draft ? 'Recipe review' : 'New recipe'}
      source={draft ?? { name: '', servings: defaultServings, ingredients: [], steps: [] }}
      isImported={draft !== undefined}
      isSaving={creation.isPending}
      saveError={creation.error}
      onSave={saveRecipe}
    >
      {draft && (
        <View className="mb-4 flex-row items-center gap-3.5">
          <RecipePicture illustration={draft.illustration} size={56} />
          <View className="flex-1">
            <AppText variant="item">
              {sourceType === 'text' ? 'Here’s your recipe' : describeSource({ sourceType, sourceUrl })}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              Check it over and tap anything to fix it. Nothing is saved yet.
            </AppText>
          </View>
        </View>
      )}
    </RecipeEditor>
  );
}
