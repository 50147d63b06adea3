import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { SignInCodeScreen } from '../screens/auth/SignInCodeScreen';
import { WelcomeScreen } from '../screens/auth/WelcomeScreen';
import type { SignedOutParamList } from './types';

const Stack = createNativeStackNavigator<SignedOutParamList>();

export function SignedOutNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
    </Stack.Navigator>
  );
}
