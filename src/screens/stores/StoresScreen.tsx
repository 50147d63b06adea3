import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';

export function StoresScreen() {
  return (
    <Screen>
      <TabHeader title="Stores" />
    </Screen>
  );
}
