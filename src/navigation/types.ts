import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ParseResultDto, PersonDto, ReviewDishDto } from '../services/generated';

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
  ItemDetail: { listId: string; rowId: string };
  Compare: { listId: string };
  ListStores: { listId: string };

  // Cart
  CartFill: { listId: string; branchId: string };

  // Recipes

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
