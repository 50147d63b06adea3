import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { RowCard } from '../../components/Card';
import { ListNameSheet } from '../../components/lists/ListNameSheet';
import { Row } from '../../components/Row';
import { Toggle } from '../../components/Toggle';
import { useSyncActions, useSyncState } from '../../contexts/SyncContext';
import { useAccount } from '../../hooks/account/useAccount';
import { useLists } from '../../hooks/lists/useLists';

const SUGGESTED_NAME = 'Weekly shop';

interface NewListSheetProps {
  isVisible: boolean;
  onClose: () => void;
  onCreated: (listId: string) => void;
}

export function NewListSheet({ onCreated, ...sheetProps }: NewListSheetProps) {
  const { createList } = useSyncActions();
  const account = useAccount();
  const isNameTaken = useLists().some(list => list.name === SUGGESTED_NAME);
  const hasOtherMembers = useSyncState(state => state.members.length > 1) || account.role === 'member';
  const canShare = account.role === 'owner' || account.isSharingActive;
  const [isPrivateChosen, setIsPrivateChosen] = useState(false);
  const isPrivate = isPrivateChosen || !canShare;

  function submitList(name: string) {
    setIsPrivateChosen(false);
    onCreated(createList(name, isPrivate));
  }

  return (
    <ListNameSheet
      {...sheetProps}
      title="New list"
      initialName={isNameTaken ? '' : SUGGESTED_NAME}
      submitLabel="Create list"
      onSubmit={submitList}
    >
      {hasOtherMembers && (
        <RowCard>
          <Row
            icon={Lock}
            title="Only you"
            subtitle={canShare ? 'Hide it from your household' : 'Sharing ended with the subscription'}
            trailing={<Toggle label="Only you" isOn={isPrivate} onChange={setIsPrivateChosen} isDisabled={!canShare} />}
          />
        </RowCard>
      )}
    </ListNameSheet>
  );
}
