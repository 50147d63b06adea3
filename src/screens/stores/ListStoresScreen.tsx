import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/Button';
import { ListGate } from '../../components/lists/ListGate';
import { ReadOnlyBanner } from '../../components/lists/ReadOnlyBanner';
import { Screen, ScreenFooter } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useAccount } from '../../hooks/account/useAccount';
import { useSaveListBranches, useSaveStoreSet, useStoreSet } from '../../hooks/stores/useStoreSet';
import type { ScreenProps } from '../../navigation/types';
import type { ListView } from '../../sync/types';
import { BranchPicker } from './BranchPicker';

function describeBranchSource({ branches, hasOwnBranches, isReadOnly }: ListView): string {
  if (isReadOnly) return 'Only the household’s owner can change these for now.';
  if (hasOwnBranches) return 'This list is priced and filled here, whatever the default stores are.';
  if (branches.length === 0) return 'Choose one branch of each chain below, and we’ll price this list there.';
  return 'These are the default stores. A change here applies to this list only.';
}

function ListStores({ list }: { list: ListView }) {
  const navigation = useNavigation();
  const isListOwner = useAccount().id === list.ownerId;
  const hasNoDefaults = useStoreSet().data?.branches.length === 0;
  const saveBranches = useSaveListBranches(list.id);
  const saveStoreSet = useSaveStoreSet();
  const selectedBranches =
    saveBranches.isPending && saveBranches.variables.length > 0 ? saveBranches.variables : list.branches;
  const clearOwnBranches = () => saveBranches.mutate([]);
  const saveAsDefaults = () => saveStoreSet.mutate(selectedBranches, { onSuccess: clearOwnBranches });
  const offersDefaults = isListOwner && hasNoDefaults;

  return (
    <Screen>
      <ScreenHeader title="Stores for this list" subtitle={list.name} />
      <BranchPicker
        title={list.hasOwnBranches ? 'Its own stores' : 'Priced at'}
        description={describeBranchSource(list)}
        selectedBranches={selectedBranches}
        onChange={saveBranches.mutate}
        saveError={saveBranches.error ?? saveStoreSet.error}
        canBeEmpty={false}
        isReadOnly={list.isReadOnly}
      >
        {!list.isReadOnly && (
          <Button
            label={offersDefaults ? 'Make these my default stores' : 'Use the default stores'}
            variant="secondary"
            isCompact
            className="mt-3"
            isDisabled={!list.hasOwnBranches}
            isLoading={saveStoreSet.isPending}
            onPress={offersDefaults ? saveAsDefaults : clearOwnBranches}
          />
        )}
      </BranchPicker>
      <ScreenFooter>
        {list.isReadOnly ? (
          <ReadOnlyBanner />
        ) : (
          <Button label="Done" isLoading={saveBranches.isPending} onPress={navigation.goBack} />
        )}
      </ScreenFooter>
    </Screen>
  );
}

export function ListStoresScreen({ route }: ScreenProps<'ListStores'>) {
  const { listId } = route.params;
  return (
    <ListGate key={listId} listId={listId}>
      {list => <ListStores list={list} />}
    </ListGate>
  );
}
