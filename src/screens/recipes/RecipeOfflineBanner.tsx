import CloudOff from 'lucide-react-native/icons/cloud-off';
import { Banner } from '../../components/Banner';
import { useIsOffline } from '../../hooks/lists/useSyncStatus';

export function RecipeOfflineBanner() {
  const isOffline = useIsOffline();
  return isOffline ? (
    <Banner tone="warning" icon={CloudOff} message="Offline – you can read recipes, but not change them" />
  ) : null;
}
