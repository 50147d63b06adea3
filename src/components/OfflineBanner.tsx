import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useSyncState } from '../contexts/SyncContext';
import { Banner } from './Banner';
import { OfflineNotice } from './OfflineNotice';

const STORAGE_MESSAGE = 'This phone couldn’t save your lists. Free up some space, and keep Punnet open until it syncs.';

/** Renders nothing while changes reach both the phone's storage and the server. */
export function OfflineBanner({ className }: { className?: string }) {
  const hasStorageFailed = useSyncState(state => state.hasStorageFailed);
  return (
    <>
      <OfflineNotice detail="changes will sync" className={className} />
      {hasStorageFailed && (
        <Banner tone="danger" icon={TriangleAlert} message={STORAGE_MESSAGE} className={className} />
      )}
    </>
  );
}
