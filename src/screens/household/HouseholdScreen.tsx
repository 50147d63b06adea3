import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';

export function HouseholdScreen() {
  return (
    <Screen>
      <TabHeader title="Household" />
    </Screen>
  );
}
