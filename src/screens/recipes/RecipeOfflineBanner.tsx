import { OfflineNotice } from '../../components/OfflineNotice';

export function RecipeOfflineBanner() {
  return <OfflineNotice detail="changing recipes needs a connection" />;
}
