import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactNode } from 'react';
import { RefreshControl, ScrollView, View } from 'react-native';
import { KeyboardAvoidingView, KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useThemeColors } from '../theme/useThemeColors';
import { FontScaleLimit } from './FontScaleLimit';

const CONTENT_INSET = 16;
/** A one-button `ScreenFooter`, and a field's hint or error. */
const FIELD_KEYBOARD_CLEARANCE = 120;

/** A page that is clear of the status bar and shrinks above the keyboard. */
export function Screen({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      {/* The keyboard covers the bottom inset, which the content has already reserved. */}
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={{ flex: 1 }}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

/** Returns the padding that keeps the end of scrolling content clear of the tab bar and the home indicator. */
export function useContentBottomPadding(): number {
  const insets = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  return (tabBarHeight ?? insets.bottom) + CONTENT_INSET;
}

export interface RefreshProps {
  isRefreshing: boolean;
  onRefresh: () => void;
}

/** Returns the element for a scroll view's `refreshControl` prop. */
export function useRefreshControl(refresh: RefreshProps | undefined) {
  const colors = useThemeColors();
  if (!refresh) return undefined;
  return (
    <RefreshControl
      refreshing={refresh.isRefreshing}
      onRefresh={refresh.onRefresh}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}

export function ScreenScrollView({ children, refresh }: { children: ReactNode; refresh?: RefreshProps }) {
  const paddingBottom = useContentBottomPadding();
  const refreshControl = useRefreshControl(refresh);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      refreshControl={refreshControl}
      contentContainerStyle={{ flexGrow: 1, paddingHorizontal: CONTENT_INSET, paddingTop: 4, paddingBottom }}
    >
      {children}
    </ScrollView>
  );
}

/** The content of a pushed screen with text fields. It scrolls the focused field clear of the keyboard and the footer. */
export function FormScrollView({ children }: { children: ReactNode }) {
  return (
    <KeyboardAwareScrollView
      bottomOffset={FIELD_KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      contentContainerStyle={{
        flexGrow: 1,
        paddingHorizontal: CONTENT_INSET,
        paddingTop: 4,
        paddingBottom: CONTENT_INSET,
      }}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

/** The actions pinned at the bottom of a pushed screen. */
export function ScreenFooter({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="gap-2.5 border-t border-border bg-background px-4 pt-3"
      style={{ paddingBottom: insets.bottom + 10 }}
    >
      <FontScaleLimit>{children}</FontScaleLimit>
    </View>
  );
}
