import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { CartFillScreen } from '../screens/cart/CartFillScreen';
import { StoreSiteScreen } from '../screens/cart/StoreSiteScreen';
import { CompareScreen } from '../screens/compare/CompareScreen';
import { JoinHouseholdScreen } from '../screens/household/join/JoinHouseholdScreen';
import { PersonEditorScreen } from '../screens/household/people/PersonEditorScreen';
import { HouseholdSetupScreen } from '../screens/household/setup/HouseholdSetupScreen';
import { ParseReviewScreen } from '../screens/input/review/ParseReviewScreen';
import { ItemDetailScreen } from '../screens/itemDetail/ItemDetailScreen';
import { SwapProductScreen } from '../screens/itemDetail/SwapProductScreen';
import { ListDetailScreen } from '../screens/listDetail/ListDetailScreen';
import { DeleteAccountScreen } from '../screens/settings/DeleteAccountScreen';
import { PrivacyScreen } from '../screens/settings/PrivacyScreen';
import { DescribeRecipeScreen } from '../screens/recipes/import/DescribeRecipeScreen';
import { RecipeChangePreviewScreen } from '../screens/recipes/change/RecipeChangePreviewScreen';
import { RecipeChangeScreen } from '../screens/recipes/change/RecipeChangeScreen';
import { RecipeDetailScreen } from '../screens/recipes/detail/RecipeDetailScreen';
import { RecipeEditScreen } from '../screens/recipes/editor/RecipeEditScreen';
import { RecipeLinkScreen } from '../screens/recipes/import/RecipeLinkScreen';
import { RecipePhotosScreen } from '../screens/recipes/import/RecipePhotosScreen';
import { RecipeReviewScreen } from '../screens/recipes/editor/RecipeReviewScreen';
import { RecipeShareHelpScreen } from '../screens/recipes/import/RecipeShareHelpScreen';
import { ShopInStoreScreen } from '../screens/shop/ShopInStoreScreen';
import { ListStoresScreen } from '../screens/stores/ListStoresScreen';
import { SubscriptionScreen } from '../screens/subscription/SubscriptionScreen';
import { TabNavigator } from './TabNavigator';
import type { SignedInParamList } from './types';

const Stack = createNativeStackNavigator<SignedInParamList>();

// A screen that slides up uses `animation: 'slide_from_bottom'`: on iOS a `modal` presentation would cover sheets.
export function SignedInNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />

      {/* Lists */}
      <Stack.Screen name="ListDetail" component={ListDetailScreen} />
      <Stack.Screen name="ShopInStore" component={ShopInStoreScreen} />

      {/* Input */}
      <Stack.Screen name="ParseReview" component={ParseReviewScreen} />

      {/* Prices */}
      <Stack.Screen name="ItemDetail" component={ItemDetailScreen} />
      <Stack.Screen name="SwapProduct" component={SwapProductScreen} options={{ animation: 'slide_from_bottom' }} />
      <Stack.Screen name="Compare" component={CompareScreen} />
      <Stack.Screen name="ListStores" component={ListStoresScreen} />

      {/* Cart */}
      <Stack.Screen name="CartFill" component={CartFillScreen} />
      <Stack.Screen name="StoreSite" component={StoreSiteScreen} options={{ animation: 'slide_from_bottom' }} />

      {/* Recipes */}
      <Stack.Screen name="RecipeDetail" component={RecipeDetailScreen} />
      <Stack.Screen name="RecipeChangePreview" component={RecipeChangePreviewScreen} />
      <Stack.Group screenOptions={{ animation: 'slide_from_bottom' }}>
        <Stack.Screen name="RecipeEdit" component={RecipeEditScreen} />
        <Stack.Screen name="RecipeReview" component={RecipeReviewScreen} />
        <Stack.Screen name="RecipeChange" component={RecipeChangeScreen} />
        <Stack.Screen name="DescribeRecipe" component={DescribeRecipeScreen} />
        <Stack.Screen name="RecipeLink" component={RecipeLinkScreen} />
        <Stack.Screen name="RecipePhotos" component={RecipePhotosScreen} />
        <Stack.Screen name="RecipeShareHelp" component={RecipeShareHelpScreen} />
      </Stack.Group>

      {/* Household and account */}
      <Stack.Screen name="PersonEditor" component={PersonEditorScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      <Stack.Group screenOptions={{ animation: 'slide_from_bottom' }}>
        <Stack.Screen name="JoinHousehold" component={JoinHouseholdScreen} getId={({ params }) => params.token} />
        <Stack.Screen name="HouseholdSetup" component={HouseholdSetupScreen} />
        <Stack.Screen name="Subscription" component={SubscriptionScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
