import { View } from 'react-native';
import { usePlatform } from '../../contexts/PlatformContext';
import { useSyncActions, useSyncState } from '../../contexts/SyncContext';
import { useList } from '../../hooks/lists/useLists';
import type { Rejection } from '../../sync/types';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { showToast } from '../Toast';

function RejectionCard({ rejection }: { rejection: Rejection }) {
  const { clipboard } = usePlatform();
  const { dismissRejection } = useSyncActions();
  const list = useList(rejection.listId);
  const hasTexts = rejection.texts.length > 0;

  function copyTexts() {
    clipboard.writeText(rejection.texts.join('\n'));
    showToast('Copied. Paste it into any list.');
  }

  return (
    <View role="alert" className="my-2 gap-1 rounded-card bg-dangerMuted p-3.5">
      <AppText variant="itemStrong" color="danger" numberOfLines={2}>
        {list ? `Not saved to ${list.name}` : 'Some changes weren’t saved'}
      </AppText>
      <AppText variant="caption">{rejection.message}</AppText>
      {hasTexts && (
        <AppText variant="captionStrong" numberOfLines={2}>
          {rejection.texts.join(', ')}
        </AppText>
      )}
      <View className="mt-1.5 flex-row flex-wrap gap-2">
        {hasTexts && <Button label="Copy text" variant="inverse" isCompact className="grow" onPress={copyTexts} />}
        <Button
          label="Dismiss"
          variant="secondary"
          isCompact
          className="grow"
          onPress={() => dismissRejection(rejection.id)}
        />
      </View>
    </View>
  );
}

/** The changes that the server refused, for one list or for all. They stay until dismissed, also after a restart. */
export function RejectionCards({ listId }: { listId?: string }) {
  return useSyncState(state => state.rejections)
    .filter(rejection => listId === undefined || rejection.listId === listId)
    .map(rejection => <RejectionCard key={rejection.id} rejection={rejection} />);
}
