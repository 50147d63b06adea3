import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import Store from 'lucide-react-native/icons/store';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { FieldError } from '../../components/FieldError';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { useSession } from '../../contexts/SessionContext';
import { useBranches } from '../../hooks/stores/useBranches';
import { useSaveStoreSet } from '../../hooks/stores/useStoreSet';
import { getErrorMessage } from '../../services/apiErrors';
import type { ListView } from '../../sync/types';
import { pickBranchPerChain } from '../../utils/branches';
import { groupBy } from '../../utils/groupBy';

const MAX_REGION_COUNT = 4;

/** Offers branches to a list that has none. Choosing a region saves one of each chain as the account's defaults. */
export function StoreChoiceCard({ list }: { list: ListView }) {
  const navigation = useNavigation();
  const isListOwner = useSession().account.id === list.ownerId;
  const { data: branches = [] } = useBranches();
  const saveStoreSet = useSaveStoreSet();
  const branchesByRegion = [...groupBy(branches, branch => branch.region)];
  // Another member's defaults do not apply to this list.
  const offersRegions = isListOwner && branchesByRegion.length > 0 && branchesByRegion.length <= MAX_REGION_COUNT;

  return (
    <Card className="mt-1 gap-3 p-4">
      <View className="flex-row items-center gap-3">
        <IconTile icon={Store} />
        <View className="flex-1">
          <AppText variant="item">Where do you shop?</AppText>
          <AppText variant="caption" color="textSecondary">
            Choose your stores to see prices.
          </AppText>
        </View>
      </View>
      <View className="flex-row flex-wrap gap-2">
        {offersRegions &&
          branchesByRegion.map(([region, regionBranches]) => (
            <Chip
              key={region}
              label={region}
              accessibleName={`Use the stores in ${region}`}
              isDisabled={saveStoreSet.isPending}
              onPress={() => saveStoreSet.mutate(pickBranchPerChain(regionBranches))}
            />
          ))}
        <Chip
          label="Find a store"
          leading={<Icon icon={Search} color="primary" size={16} />}
          onPress={() => navigation.navigate('ListStores', { listId: list.id })}
        />
      </View>
      {saveStoreSet.isError && <FieldError message={getErrorMessage(saveStoreSet.error)} />}
    </Card>
  );
}
