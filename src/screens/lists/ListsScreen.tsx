import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';

export function ListsScreen() {
  return (
    <Screen>
      <TabHeader title="Your lists" />
    </Screen>
  );
}
