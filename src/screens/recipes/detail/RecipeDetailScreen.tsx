import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { Screen, ScreenFooter, ScreenScrollView } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useRecipe } from '../../../hooks/recipes/useRecipes';
import { useIsLargeText, useIsNarrowWindow } from '../../../hooks/useWindowSize';
import type { ScreenProps } from '../../../navigation/types';
import type { RecipeDto } from '../../../services/generated';
import { describeSource } from '../../../utils/recipes/recipeText';
import { MissingRecipe } from '../MissingRecipe';
import { RecipeOfflineBanner } from '../RecipeOfflineBanner';
import { RecipePicture } from '../RecipePicture';
import { AddToListSheet } from './AddToListSheet';
import { IngredientsTab } from './IngredientsTab';
import { RecipeMenu } from './RecipeMenu';
import { StepsTab } from './StepsTab';
import { VersionsTab } from './VersionsTab';

const TABS = [
  { value: 'ingredients', label: 'Ingredients' },
  { value: 'steps', label: 'Steps' },
  { value: 'versions', label: 'Versions' },
] as const;

function RecipeTitle({ recipe }: { recipe: RecipeDto }) {
  const isLargeText = useIsLargeText();
  const details = [
    describeSource(recipe),
    recipe.currentVersion > 1 && `version ${recipe.currentVersion}`,
    recipe.isPrivate && 'only you',
  ];
  return (
    <View className="flex-row items-center gap-4 px-1">
      {!isLargeText && <RecipePicture illustration={recipe.illustration} size={92} />}
      <View className="flex-1 gap-1">
        <AppText variant="title" role="heading">
          {recipe.name}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {details.filter(Boolean).join(' · ')}
        </AppText>
      </View>
    </View>
  );
}

function RecipeDetail({ recipe }: { recipe: RecipeDto }) {
  const navigation = useNavigation();
  const [tab, setTab] = useState<(typeof TABS)[number]['value']>('ingredients');
  const [openSheet, setOpenSheet] = useState<'menu' | 'addToList' | null>(null);
  // Viewing at other servings does not edit the shared recipe. Null follows the recipe's own.
  const [chosenServings, setChosenServings] = useState<number | null>(null);
  const servings = chosenServings ?? recipe.servings;
  const isNarrow = useIsNarrowWindow();
  const recipeId = recipe.id;
  const closeSheet = () => setOpenSheet(null);

  return (
    <Screen>
      <ScreenHeader
        trailing={
          <>
            {!recipe.isReadOnly && (
              <IconButton
                icon={Pencil}
                label="Edit recipe"
                onPress={() => navigation.navigate('RecipeEdit', { recipeId })}
              />
            )}
            <IconButton icon={Ellipsis} label="Recipe options" onPress={() => setOpenSheet('menu')} />
          </>
        }
      />
      <ScreenScrollView>
        <View className="gap-4">
          <RecipeTitle recipe={recipe} />
          <RecipeOfflineBanner />
          {recipe.isReadOnly && (
            <Banner icon={Lock} message="Shared recipes are read-only until the household’s subscription is renewed." />
          )}
          <SegmentedControl segments={TABS} selectedValue={tab} onChange={setTab} />
        </View>
        {tab === 'ingredients' && (
          <IngredientsTab recipe={recipe} servings={servings} onChangeServings={setChosenServings} />
        )}
        {tab === 'steps' && <StepsTab recipe={recipe} servings={servings} />}
        {tab === 'versions' && <VersionsTab recipe={recipe} />}
      </ScreenScrollView>
      <ScreenFooter>
        <View className="flex-row flex-wrap gap-2">
          <Button
            label="Ask for a change"
            variant="secondary"
            icon={isNarrow ? undefined : Sparkles}
            className="grow"
            onPress={() => navigation.navigate('RecipeChange', { recipeId })}
          />
          <Button label="Add to list" className="grow" onPress={() => setOpenSheet('addToList')} />
        </View>
      </ScreenFooter>
      <RecipeMenu recipe={recipe} servings={servings} isVisible={openSheet === 'menu'} onClose={closeSheet} />
      <AddToListSheet
        recipe={recipe}
        servings={servings}
        onChangeServings={setChosenServings}
        isVisible={openSheet === 'addToList'}
        onClose={closeSheet}
      />
    </Screen>
  );
}

export function RecipeDetailScreen({ route }: ScreenProps<'RecipeDetail'>) {
  const recipe = useRecipe(route.params.recipeId);
  return recipe ? <RecipeDetail key={recipe.id} recipe={recipe} /> : <MissingRecipe />;
}
