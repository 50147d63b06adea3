import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useReceiptSync } from '../hooks/subscription/useSubscription';
import { HouseholdScreen } from '../screens/household/HouseholdScreen';
import { ListsScreen } from '../screens/lists/ListsScreen';
import { RecipesScreen } from '../screens/recipes/RecipesScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { StoresScreen } from '../screens/stores/StoresScreen';
import { PillTabBar } from './PillTabBar';
import type { TabParamList } from './types';
import { useOpenPendingLink } from './useOpenPendingLink';
import { useOpenPendingShare } from './useOpenPendingShare';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  useOpenPendingLink();
  useOpenPendingShare();
  useReceiptSync();
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={props => <PillTabBar {...props} />}>
      <Tab.Screen name="Lists" component={ListsScreen} />
      <Tab.Screen name="Recipes" component={RecipesScreen} />
      <Tab.Screen name="Stores" component={StoresScreen} />
      <Tab.Screen name="Household" component={HouseholdScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
