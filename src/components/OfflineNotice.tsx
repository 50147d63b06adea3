import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useIsOffline } from '../hooks/lists/useSyncStatus';
import { Banner } from './Banner';
import { FontScaleLimit } from './FontScaleLimit';

/** Says what being offline means on this screen. Renders nothing while online. */
export function OfflineNotice({ detail, className }: { detail: string; className?: string }) {
  if (!useIsOffline()) return null;
  return (
    <FontScaleLimit>
      <Banner tone="warning" icon={CloudOff} message={`Offline – ${detail}`} className={className} />
    </FontScaleLimit>
  );
}
