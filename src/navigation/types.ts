import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type {
  ChangedRecipeDto,
  ParseResultDto,
  PersonDto,
  RecipeDraftDto,
  RecipeDto,
  RecipeSourceType,
  ReviewDishDto,
} from '../services/generated';

export interface TextReviewParams {
  text: string;
  result: ParseResultDto;
  /** The plain items that `text` was made from. Adding the reviewed items removes them. */
  replacedItemIds?: string[];
}

export interface RecipeReviewParams {
  recipe: Pick<ReviewDishDto, 'name' | 'servings' | 'ingredients'>;
  targetServings: number;
}

export type SignedOutParamList = {
  Welcome: undefined;
  SignInCode: { email: string };
};

export type TabParamList = {
  Lists: undefined;
  Recipes: undefined;
  Stores: undefined;
  Household: undefined;
  Settings: undefined;
};

/** Every pushed screen is on this one stack, above the tabs, so the tab bar is hidden there. */
export type SignedInParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;

  // Lists
  ListDetail: { listId: string };
  ShopInStore: { listId: string };

  // Input
  ParseReview: { listId: string } & (TextReviewParams | RecipeReviewParams);

  // Prices
  /** `branchId` defaults to the list's active branch. */
  ItemDetail: { listId: string; rowId: string; branchId?: string };
  SwapProduct: { listId: string; rowId: string; branchId: string };
  Compare: { listId: string };
  ListStores: { listId: string };

  // Cart
  CartFill: { listId: string; branchId: string };
  StoreSite: { url: string; chainName: string };

  // Recipes
  RecipeDetail: { recipeId: string };
  RecipeEdit: { recipeId: string };
  RecipeReview: { draft: RecipeDraftDto; sourceType: RecipeSourceType; sourceUrl?: string } | undefined;
  RecipeChange: { recipeId: string };
  RecipeChangePreview: { original: RecipeDto; changed: ChangedRecipeDto; changeRequest: string };
  DescribeRecipe: { sharedText?: string; initialText?: string; sourceUrl?: string } | undefined;
  RecipeLink: { url: string; isShared?: boolean } | undefined;
  RecipePhotos: { sharedImageUris: string[] } | undefined;
  RecipeShareHelp: undefined;

  // Household and account
  PersonEditor: { person?: PersonDto };
  JoinHousehold: { token: string };
  HouseholdSetup: undefined;
  Subscription: undefined;
  Privacy: undefined;
  DeleteAccount: undefined;
};

export type ScreenProps<Name extends keyof SignedInParamList> = NativeStackScreenProps<SignedInParamList, Name>;
export type SignedOutScreenProps<Name extends keyof SignedOutParamList> = NativeStackScreenProps<
  SignedOutParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends SignedInParamList {}
  }
}
