import { cssInterop } from 'nativewind';
import { BackHandler, TextInput } from 'react-native';
import Animated from 'react-native-reanimated';

// On the phone, Reanimated passes `className` on to the View that it wraps.
cssInterop(Animated.View, { className: 'style' });

// react-native-web lacks this function, which the bottom sheet's text input calls on blur.
Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });

// react-native-web logs an error for every subscription; a browser has no hardware back button.
BackHandler.addEventListener = () => ({ remove: () => undefined });
