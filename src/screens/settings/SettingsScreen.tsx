import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';

export function SettingsScreen() {
  return (
    <Screen>
      <TabHeader title="Settings" />
    </Screen>
  );
}
