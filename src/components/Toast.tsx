import { AccessibilityInfo, View } from 'react-native';
import { Notifier } from 'react-native-notifier';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getErrorMessage } from '../services/apiErrors';
import { FLOATING_SHADOW } from '../theme/effects';
import { AppText } from './AppText';
import { Tappable } from './Tappable';

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 8000;

interface ToastProps {
  message: string;
  action?: { label: string; onPress: () => void };
}

function Toast({ message, action }: ToastProps) {
  const insets = useSafeAreaInsets();
  return (
    <View className="px-4" style={{ paddingTop: insets.top + 8 }}>
      <View
        role="status"
        className="min-h-[52px] flex-row items-center rounded-card bg-textPrimary px-4"
        style={FLOATING_SHADOW}
      >
        <AppText color="background" className="flex-1 py-3">
          {message}
        </AppText>
        {action && (
          <Tappable
            label={action.label}
            className="min-h-11 justify-center pl-4"
            onPress={() => {
              Notifier.hideNotification();
              action.onPress();
            }}
          >
            <AppText variant="bodyStrong" color="background">
              {action.label}
            </AppText>
          </Tappable>
        )}
      </View>
    </View>
  );
}

/** Shows a transient banner at the top of the screen. */
export function showToast(message: string, action?: ToastProps['action']): void {
  AccessibilityInfo.announceForAccessibility(message);
  Notifier.showNotification({
    Component: Toast,
    componentProps: { message, action },
    duration: action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS,
  });
}

export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error));
}
