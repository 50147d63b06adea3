import { registerWidgetConfigurationScreen, registerWidgetTaskHandler } from 'react-native-android-widget';
import type { ShortcutInbox } from '../homeScreen';
import { shareInbox } from './android/shareInbox';
import { WidgetConfigurationScreen } from './android/WidgetConfigurationScreen';
import { handleWidgetTask, widgetPublisher } from './android/widgetPublisher';

/** Android's assistant and launcher shortcut open a `punnet://add` link, so nothing is queued. */
const shortcutInbox: ShortcutInbox = {
  readRequests: async () => [],
  deleteRequest: async () => undefined,
  onRequest: () => () => undefined,
};

export function createOsServices() {
  registerWidgetTaskHandler(handleWidgetTask);
  registerWidgetConfigurationScreen(WidgetConfigurationScreen);
  return { shareInbox, shortcutInbox, widgetPublisher };
}
