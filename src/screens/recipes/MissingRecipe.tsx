import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function MissingRecipe() {
  const navigation = useNavigation();
  return (
    <Screen>
      <ScreenHeader />
      <ScreenScrollView>
        <EmptyState
          illustration="open-book"
          tone="neutral"
          title="This recipe is gone"
          message="It was deleted, or is no longer shared with you."
        >
          <Button label="Go back" onPress={navigation.goBack} />
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
}
