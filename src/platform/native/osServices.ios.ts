import { shareInbox, shortcutInbox, widgetPublisher } from './ios/appGroup';

export function createOsServices() {
  return { shareInbox, shortcutInbox, widgetPublisher };
}
