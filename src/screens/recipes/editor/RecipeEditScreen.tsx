import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import { useState } from 'react';
import { v4 as createUuid } from 'uuid';
import { Banner } from '../../../components/Banner';
import { useCreateRecipe, useUpdateRecipe } from '../../../hooks/recipes/useRecipeMutations';
import { useRecipe } from '../../../hooks/recipes/useRecipes';
import type { ScreenProps } from '../../../navigation/types';
import type { RecipeContentDto, RecipeDto } from '../../../services/generated';
import { MissingRecipe } from '../MissingRecipe';
import { RecipeEditor } from './RecipeEditor';

/** `original` is the recipe as it was when editing began. */
function RecipeEdit({ original, canReplace }: { original: RecipeDto; canReplace: boolean }) {
  const navigation = useNavigation<ScreenProps<'RecipeEdit'>['navigation']>();
  const update = useUpdateRecipe(original.id);
  const creation = useCreateRecipe();
  const [copyId] = useState(() => createUuid());

  function saveRecipe(content: RecipeContentDto, allowLeaving: () => void) {
    function openSavedRecipe(recipe: RecipeDto | null) {
      if (!recipe) return;
      allowLeaving();
      navigation.popTo('RecipeDetail', { recipeId: recipe.id });
    }
    const { currentVersion: baseVersion, sourceType, sourceUrl } = original;
    if (canReplace) update.mutate({ ...content, baseVersion }, { onSuccess: openSavedRecipe });
    else creation.mutate({ ...content, id: copyId, sourceType, sourceUrl }, { onSuccess: openSavedRecipe });
  }

  const { isPending, error } = canReplace ? update : creation;
  return (
    <RecipeEditor title="Edit recipe" source={original} isSaving={isPending} saveError={error} onSave={saveRecipe}>
      {!canReplace && (
        <Banner
          tone="warning"
          icon={Copy}
          className="mb-4"
          message="The original can no longer be changed, so this will be saved as a new recipe."
        />
      )}
    </RecipeEditor>
  );
}

export function RecipeEditScreen({ route }: ScreenProps<'RecipeEdit'>) {
  const recipe = useRecipe(route.params.recipeId);
  const [original] = useState(recipe);
  return original ? <RecipeEdit original={original} canReplace={recipe?.isReadOnly === false} /> : <MissingRecipe />;
}
