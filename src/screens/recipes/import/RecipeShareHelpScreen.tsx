import CircleCheck from 'lucide-react-native/icons/circle-check';
import Globe from 'lucide-react-native/icons/globe';
import Share from 'lucide-react-native/icons/share';
import { Button } from '../../../components/Button';
import { RowCard } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { Row } from '../../../components/Row';
import { Screen, ScreenFooter, ScreenScrollView } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import type { ScreenProps } from '../../../navigation/types';

export function RecipeShareHelpScreen({ navigation }: ScreenProps<'RecipeShareHelp'>) {
  return (
    <Screen>
      <ScreenHeader title="From shared" isModal />
      <ScreenScrollView>
        <EmptyState
          illustration="envelope"
          title="Send it to Punnet"
          message="Links, text and photos all work, from any app with a Share button."
        />
        <RowCard>
          <Row icon={Globe} title="Open the recipe" subtitle="In your browser, messages, notes or photos" />
          <Row icon={Share} title="Tap Share, then Punnet" subtitle="The first time, it may be under More" />
          <Row icon={CircleCheck} title="Finish here" subtitle="It’s ready to review when you open Punnet" />
        </RowCard>
      </ScreenScrollView>
      <ScreenFooter>
        <Button label="Got it" onPress={navigation.goBack} />
      </ScreenFooter>
    </Screen>
  );
}
