import { useState } from 'react';
import { View } from 'react-native';
import { v4 as createUuid } from 'uuid';
import { Button } from '../../../components/Button';
import { CheckPackNote } from '../../../components/CheckPackNote';
import { ErrorBanner } from '../../../components/ErrorBanner';
import { Screen, ScreenFooter, ScreenScrollView } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { showToast } from '../../../components/Toast';
import { useCreateRecipe, useUpdateRecipe } from '../../../hooks/recipes/useRecipeMutations';
import type { ScreenProps } from '../../../navigation/types';
import type { RecipeDto } from '../../../services/generated';
import { RecipeComparison } from '../RecipeComparison';

export function RecipeChangePreviewScreen({ navigation, route }: ScreenProps<'RecipeChangePreview'>) {
  const { original, changed, changeRequest } = route.params;
  const creation = useCreateRecipe();
  const update = useUpdateRecipe(original.id);
  const [newId] = useState(() => createUuid());

  function openRecipe(recipe: RecipeDto | null, message: string) {
    if (!recipe) return;
    navigation.popTo('RecipeDetail', { recipeId: recipe.id });
    showToast(message);
  }

  function saveAsNew() {
    update.reset();
    const { sourceType, sourceUrl, isPrivate } = original;
    creation.mutate(
      { ...changed, id: newId, sourceType, sourceUrl, isPrivate },
      { onSuccess: recipe => openRecipe(recipe, 'Saved as a new recipe') },
    );
  }

  function replaceOriginal() {
    creation.reset();
    const body = { ...changed, baseVersion: original.currentVersion, changeRequest };
    update.mutate(body, { onSuccess: recipe => openRecipe(recipe, 'Replaced. The old one is in Versions.') });
  }

  return (
    <Screen>
      <ScreenHeader title="Preview" subtitle={`“${changeRequest}”`} />
      <ScreenScrollView>
        <RecipeComparison oldRecipe={original} newRecipe={changed} />
        <View className="mt-2 gap-2">
          <Button label="Ask for something else" variant="link" isCompact onPress={navigation.goBack} />
          <CheckPackNote />
        </View>
      </ScreenScrollView>
      <ScreenFooter>
        <ErrorBanner error={creation.error ?? update.error} />
        <View className="flex-row gap-2">
          {!original.isReadOnly && (
            <Button
              label="Replace"
              variant="secondary"
              className="flex-1"
              isLoading={update.isPending}
              isDisabled={creation.isPending}
              onPress={replaceOriginal}
            />
          )}
          <Button
            label="Save as new"
            className="flex-1"
            isLoading={creation.isPending}
            isDisabled={update.isPending}
            onPress={saveAsNew}
          />
        </View>
      </ScreenFooter>
    </Screen>
  );
}
