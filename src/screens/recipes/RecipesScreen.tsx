import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';

export function RecipesScreen() {
  return (
    <Screen>
      <TabHeader title="Recipes" />
    </Screen>
  );
}
