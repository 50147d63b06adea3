import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useSyncActions } from '../../contexts/SyncContext';
import type { ListView } from '../../sync/types';
import { Button } from '../Button';

export function CheckedRowsToggle({ list, hidesCheckedRows }: { list: ListView; hidesCheckedRows: boolean }) {
  const { setListPreferences } = useSyncActions();
  const checkedCount = list.rows.filter(row => row.checked && !row.isPending).length;
  if (checkedCount === 0) return null;
  return (
    <Button
      label={`${hidesCheckedRows ? 'Show' : 'Hide'} ${checkedCount} ticked`}
      icon={hidesCheckedRows ? Eye : EyeOff}
      variant="link"
      isCompact
      className="mt-2"
      onPress={() => setListPreferences(list.id, { hidesCheckedRows: !hidesCheckedRows })}
    />
  );
}
