import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ScreenScrollView } from '../../components/Screen';
import { usePlatform } from '../../contexts/PlatformContext';
import { storeConfigQuery } from '../../hooks/stores/useStoreConfig';
import type { BranchDto } from '../../services/generated';

export function CartUnavailable({ listId, branch }: { listId: string; branch: BranchDto }) {
  const navigation = useNavigation();
  const { links } = usePlatform();
  const siteUrl = useQuery(storeConfigQuery).data?.chains.find(chain => chain.id === branch.chain)?.siteUrl;
  return (
    <ScreenScrollView>
      <EmptyState
        illustration="shopping-cart"
        tone="neutral"
        title={`Cart fill isn’t available at ${branch.chainName}`}
        message="You can still take this list to the store, or choose another store to fill a cart."
      >
        <Button label="Shop in store" onPress={() => navigation.navigate('ShopInStore', { listId })} />
        {siteUrl ? (
          <Button
            label="Open their website"
            variant="secondary"
            icon={ExternalLink}
            onPress={() => void links.openUrl(siteUrl)}
          />
        ) : null}
      </EmptyState>
    </ScreenScrollView>
  );
}
