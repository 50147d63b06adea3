import { cssInterop } from 'nativewind';
import { Appearance, BackHandler, TextInput, type TextInputProps } from 'react-native';
import Animated from 'react-native-reanimated';

// On the phone, Reanimated passes `className` on to the View that it wraps.
cssInterop(Animated.View, { className: 'style' });

// react-native-web lacks this function, which the bottom sheet's text input calls on blur.
Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });

// Reading react-native-web's own media query just after a theme change makes Chromium skip its change event.
const darkThemeQuery = matchMedia('(prefers-color-scheme: dark)');
Appearance.getColorScheme = () => (darkThemeQuery.matches ? 'dark' : 'light');

// react-native-web logs an error for every subscription; a browser has no hardware back button.
BackHandler.addEventListener = () => ({ remove: () => undefined });

// react-native-web ignores `submitBehavior`, with which Enter submits a multiline input and keeps its focus.
const forwardedInput = TextInput as unknown as { render(props: TextInputProps, ref: unknown): unknown };
const renderInput = forwardedInput.render;
forwardedInput.render = (props, ref) => {
  if (!props.multiline || props.submitBehavior !== 'submit') return renderInput(props, ref);
  const onKeyPress: TextInputProps['onKeyPress'] = event => {
    if (event.nativeEvent.key !== 'Enter') return;
    event.preventDefault();
    props.onSubmitEditing?.(event as never);
  };
  return renderInput({ ...props, onKeyPress }, ref);
};
