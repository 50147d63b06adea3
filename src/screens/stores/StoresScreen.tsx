import { Button } from '../../components/Button';
import { QueryPlaceholder } from '../../components/QueryPlaceholder';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';
import { useAccount } from '../../hooks/account/useAccount';
import { useOwnerName } from '../../hooks/household/useHousehold';
import { useSaveStoreSet, useStoreSet } from '../../hooks/stores/useStoreSet';
import type { StoreSetDto } from '../../services/generated';
import { BranchPicker } from './BranchPicker';
import { OwnBranchLists } from './OwnBranchLists';

function DefaultStores({ storeSet: { branches, isInherited } }: { storeSet: StoreSetDto }) {
  const isMember = useAccount().role === 'member';
  const ownerName = useOwnerName();
  const saveStoreSet = useSaveStoreSet();
  const ownDescription =
    branches.length === 0
      ? 'Choose one branch of each chain below, and we’ll price your lists there.'
      : 'Lists you make are priced here. You can have one branch of each chain.';
  return (
    <BranchPicker
      title="Your default stores"
      description={
        isInherited
          ? `${ownerName} chose these for the household. A change applies only to the lists you make.`
          : ownDescription
      }
      selectedBranches={saveStoreSet.isPending ? saveStoreSet.variables : branches}
      onChange={saveStoreSet.mutate}
      saveError={saveStoreSet.error}
      canBeEmpty={!isMember}
    >
      {isMember && (
        <Button
          label="Use the household’s stores"
          variant="secondary"
          isCompact
          className="mt-3"
          isDisabled={isInherited || branches.length === 0}
          onPress={() => saveStoreSet.mutate([])}
        />
      )}
      <OwnBranchLists />
    </BranchPicker>
  );
}

export function StoresScreen() {
  const { data: storeSet, error, refetch } = useStoreSet();
  return (
    <Screen>
      <TabHeader title="Stores" />
      {storeSet ? (
        <DefaultStores storeSet={storeSet} />
      ) : (
        <QueryPlaceholder errorTitle="Couldn’t load your stores" error={error} onRetry={refetch} />
      )}
    </Screen>
  );
}
