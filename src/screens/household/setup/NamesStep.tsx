import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { ErrorBanner } from '../../../components/ErrorBanner';
import { FormScrollView, ScreenFooter } from '../../../components/Screen';
import { useAccount } from '../../../hooks/account/useAccount';
import { useUpdateDisplayName } from '../../../hooks/account/useAccountChanges';
import { useUpdateHousehold } from '../../../hooks/household/useHousehold';
import type { HouseholdDto } from '../../../services/generated';
import { Intro } from '../Intro';
import { NameField } from '../NameField';

export function NamesStep({ household, onDone }: { household: HouseholdDto; onDone: () => void }) {
  const account = useAccount();
  const [displayName, setDisplayName] = useState(account.displayName ?? '');
  const [name, setName] = useState(household.name);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const accountUpdate = useUpdateDisplayName();
  const householdUpdate = useUpdateHousehold();

  function submitNames() {
    setIsSubmitted(true);
    if (!displayName.trim() || !name.trim()) return;
    accountUpdate.mutate(displayName, { onSuccess: () => householdUpdate.mutate({ name }, { onSuccess: onDone }) });
  }

  return (
    <>
      <FormScrollView>
        <Intro
          illustration="party-popper"
          title="Set up your household"
          message="The people you invite will see these names."
        />
        <View className="gap-4">
          <NameField
            label="Your name"
            autoComplete="given-name"
            value={displayName}
            onChangeText={setDisplayName}
            isSubmitted={isSubmitted}
          />
          <NameField
            label="Household name"
            selectTextOnFocus
            value={name}
            onChangeText={setName}
            isSubmitted={isSubmitted}
          />
        </View>
      </FormScrollView>
      <ScreenFooter>
        <ErrorBanner error={accountUpdate.error ?? householdUpdate.error} />
        <Button
          label="Continue"
          onPress={submitNames}
          isLoading={accountUpdate.isPending || householdUpdate.isPending}
        />
      </ScreenFooter>
    </>
  );
}
