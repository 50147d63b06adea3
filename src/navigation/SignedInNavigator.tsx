import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { JoinHouseholdScreen } from '../screens/household/join/JoinHouseholdScreen';
import { PersonEditorScreen } from '../screens/household/people/PersonEditorScreen';
import { HouseholdSetupScreen } from '../screens/household/setup/HouseholdSetupScreen';
import { ParseReviewScreen } from '../screens/input/review/ParseReviewScreen';
import { ListDetailScreen } from '../screens/listDetail/ListDetailScreen';
import { DeleteAccountScreen } from '../screens/settings/DeleteAccountScreen';
import { PrivacyScreen } from '../screens/settings/PrivacyScreen';
import { ShopInStoreScreen } from '../screens/shop/ShopInStoreScreen';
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

      {/* Cart */}

      {/* Recipes */}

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
