import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useContentBottomPadding, useRefreshControl, type RefreshProps } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import type { RecipeDto } from '../../services/generated';
import { searchRecipes } from '../../utils/recipes/searchRecipes';
import { RecipeCard } from './RecipeCard';
import { RecipeOfflineBanner } from './RecipeOfflineBanner';

export function RecipeList({ recipes, refresh }: { recipes: RecipeDto[]; refresh: RefreshProps }) {
  const navigation = useNavigation();
  const [query, setQuery] = useState('');
  const matches = useMemo(() => searchRecipes(recipes, query), [recipes, query]);
  const paddingBottom = useContentBottomPadding();
  const refreshControl = useRefreshControl(refresh);
  return (
    <>
      <View className="gap-2 px-4 pb-2">
        <RecipeOfflineBanner />
        <SearchField label="Search by name or ingredient" query={query} onChange={setQuery} />
      </View>
      <FlashList
        data={matches}
        keyExtractor={recipe => recipe.id}
        renderItem={({ item }) => (
          <RecipeCard recipe={item} onPress={() => navigation.navigate('RecipeDetail', { recipeId: item.id })} />
        )}
        ListEmptyComponent={
          <EmptyState
            illustration="magnifying-glass-tilted-left"
            title="No recipes match"
            message={`None of your recipes mentions “${query.trim()}”.`}
          >
            <Button
              label="Get a recipe for it"
              onPress={() => navigation.navigate('DescribeRecipe', { initialText: query })}
            />
          </EmptyState>
        }
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        refreshControl={refreshControl}
        contentContainerStyle={{ paddingHorizontal: 16, paddingTop: 6, paddingBottom }}
      />
    </>
  );
}
