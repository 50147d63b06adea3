import Plus from 'lucide-react-native/icons/plus';
import pluralize from 'pluralize';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';
import { SkeletonRows } from '../../components/Skeleton';
import { useRefresh } from '../../hooks/lists/useRefresh';
import { useRecipes } from '../../hooks/recipes/useRecipes';
import { AddRecipeMenu } from './AddRecipeMenu';
import { RecipeList } from './RecipeList';

export function RecipesScreen() {
  const { data: recipes, error, refetch } = useRecipes();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const refresh = useRefresh(refetch);
  const openMenu = () => setIsMenuVisible(true);
  const hasRecipes = recipes !== undefined && recipes.length > 0;
  return (
    <Screen>
      <TabHeader
        title="Recipes"
        subtitle={hasRecipes ? `${pluralize('recipe', recipes.length, true)} saved` : 'Your household’s cookbook'}
        trailing={
          hasRecipes && <Button label="Add" accessibleName="Add recipe" icon={Plus} isCompact onPress={openMenu} />
        }
      />
      {hasRecipes ? (
        <RecipeList recipes={recipes} refresh={refresh} />
      ) : (
        <ScreenScrollView refresh={refresh}>
          {recipes && (
            <EmptyState
              illustration="open-book"
              title="No recipes yet"
              message="Bring in a favourite from a link or a photo, or just name a dish."
            >
              <Button label="Add recipe" icon={Plus} onPress={openMenu} />
            </EmptyState>
          )}
          {!recipes && error && <ErrorState title="Couldn’t load your recipes" error={error} onRetry={refetch} />}
          {!recipes && !error && <SkeletonRows />}
        </ScreenScrollView>
      )}
      <AddRecipeMenu isVisible={isMenuVisible} onClose={() => setIsMenuVisible(false)} />
    </Screen>
  );
}
