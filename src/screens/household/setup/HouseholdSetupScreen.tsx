import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { ProgressBar } from '../../../components/ProgressBar';
import { Screen, ScreenFooter, ScreenScrollView } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { useHousehold } from '../../../hooks/household/useHousehold';
import type { ScreenProps } from '../../../navigation/types';
import type { HouseholdDto } from '../../../services/generated';
import { HouseholdPlaceholder } from '../HouseholdPlaceholder';
import { TrialReminderBanner } from '../../subscription/TrialReminderBanner';
import { Intro } from '../Intro';
import { InviteCard } from '../InviteCard';
import { PeopleList } from '../people/PeopleList';
import { NamesStep } from './NamesStep';

function PeopleStep({ onDone }: { onDone: () => void }) {
  return (
    <>
      <ScreenScrollView>
        <Intro
          illustration="fork-and-knife-with-plate"
          title="Who are you shopping for?"
          message="Add allergies, diets and dislikes once, and they apply to everyone’s lists."
        />
        <PeopleList />
      </ScreenScrollView>
      <ScreenFooter>
        <Button label="Continue" onPress={onDone} />
      </ScreenFooter>
    </>
  );
}

function InviteStep({ household, onDone }: { household: HouseholdDto; onDone: () => void }) {
  return (
    <>
      <ScreenScrollView>
        <Intro
          illustration="house-with-garden"
          title="Bring everyone in"
          message="They tap your link, sign in and land on your lists."
        />
        <InviteCard household={household} />
        <TrialReminderBanner />
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          label={household.invite ? 'Done' : 'Invite later'}
          variant={household.invite ? 'primary' : 'secondary'}
          onPress={onDone}
        />
      </ScreenFooter>
    </>
  );
}

const STEPS = [NamesStep, PeopleStep, InviteStep];

export function HouseholdSetupScreen({ navigation }: ScreenProps<'HouseholdSetup'>) {
  const { data: household, error, refetch } = useHousehold();
  const [stepIndex, setStepIndex] = useState(0);
  const Step = STEPS[stepIndex];

  function finishStep() {
    if (stepIndex < STEPS.length - 1) setStepIndex(stepIndex + 1);
    else navigation.popTo('Tabs', { screen: 'Household' });
  }

  return (
    <Screen>
      <ScreenHeader
        isModal
        subtitle={`Step ${stepIndex + 1} of ${STEPS.length}`}
        trailing={
          stepIndex > 0 && <Button label="Back" variant="link" isCompact onPress={() => setStepIndex(stepIndex - 1)} />
        }
      />
      <View className="px-5 pb-4">
        <ProgressBar label="Household setup" completedCount={stepIndex + 1} totalCount={STEPS.length} />
      </View>
      {household && Step ? (
        <Step household={household} onDone={finishStep} />
      ) : (
        <HouseholdPlaceholder error={error} onRetry={refetch} />
      )}
    </Screen>
  );
}
