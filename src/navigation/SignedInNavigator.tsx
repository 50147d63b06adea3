import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { ParseReviewScreen } from '../screens/input/review/ParseReviewScreen';
import { ListDetailScreen } from '../screens/listDetail/ListDetailScreen';
import { ShopInStoreScreen } from '../screens/shop/ShopInStoreScreen';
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

      {/* Cart */}

      {/* Recipes */}

      {/* Household and account */}
    </Stack.Navigator>
  );
}
