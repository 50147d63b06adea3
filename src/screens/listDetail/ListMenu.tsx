import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share from 'lucide-react-native/icons/share';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Store from 'lucide-react-native/icons/store';
import Tags from 'lucide-react-native/icons/tags';
import Trash from 'lucide-react-native/icons/trash-2';
import Users from 'lucide-react-native/icons/users';
import { memo, useState } from 'react';
import { IconButton } from '../../components/IconButton';
import { ListNameSheet } from '../../components/lists/ListNameSheet';
import { MenuSheet, type MenuAction } from '../../components/MenuSheet';
import { showToast } from '../../components/Toast';
import { useConfirm } from '../../contexts/ConfirmContext';
import { usePlatform } from '../../contexts/PlatformContext';
import { useSyncActions, useSyncState } from '../../contexts/SyncContext';
import { useAccount } from '../../hooks/account/useAccount';
import type { Aisle } from '../../services/generated';
import type { ListView } from '../../sync/types';
import { formatListAsText } from './formatListAsText';

interface ListMenuProps {
  list: ListView;
  aisleOrder: Aisle[];
}

export const ListMenu = memo(function ListMenuContent({ list, aisleOrder }: ListMenuProps) {
  const { id: listId, isPrivate } = list;
  const navigation = useNavigation();
  const confirm = useConfirm();
  const account = useAccount();
  const { shareSheet } = usePlatform();
  const actions = useSyncActions();
  const hidesCheckedRows = useSyncState(state => state.listPreferences[listId]?.hidesCheckedRows ?? false);
  const [openSheet, setOpenSheet] = useState<'menu' | 'rename' | null>(null);
  const hasRows = list.rows.length > 0;
  const canEdit = !list.isReadOnly;
  const canChangePrivacy = list.ownerId === account.id && (account.role === 'owner' || account.isSharingActive);

  async function refreshList() {
    if (await actions.refreshList(listId)) showToast('This list is up to date.');
  }

  function togglePrivacy() {
    actions.updateList(listId, { isPrivate: !isPrivate });
    showToast(isPrivate ? 'Your household can now see this list.' : 'Only you can see this list now.');
  }

  async function deleteList() {
    const message = `The list and its items will be deleted${isPrivate ? '' : ' for everyone in your household'}. This can’t be undone.`;
    if (!(await confirm({ title: `Delete ${list.name}?`, message, confirmLabel: 'Delete list', isDestructive: true })))
      return;
    navigation.goBack();
    actions.deleteList(listId);
  }

  const menuActions: (MenuAction | false)[] = [
    hasRows && { title: 'Price this list now', icon: Tags, onPress: () => navigation.navigate('Compare', { listId }) },
    hasRows && {
      title: 'Shop in store',
      icon: ShoppingBasket,
      onPress: () => navigation.navigate('ShopInStore', { listId }),
    },
    hasRows && {
      title: hidesCheckedRows ? 'Show ticked' : 'Hide ticked',
      icon: hidesCheckedRows ? Eye : EyeOff,
      onPress: () => actions.setListPreferences(listId, { hidesCheckedRows: !hidesCheckedRows }),
    },
    { title: 'Refresh', icon: RefreshCw, onPress: refreshList },
    canEdit && {
      title: 'Stores for this list',
      icon: Store,
      onPress: () => navigation.navigate('ListStores', { listId }),
    },
    hasRows && {
      title: 'Share as text',
      icon: Share,
      onPress: () => shareSheet.shareText(formatListAsText(list, aisleOrder)),
    },
    canEdit && { title: 'Rename', icon: Pencil, onPress: () => setOpenSheet('rename') },
    canChangePrivacy && {
      title: isPrivate ? 'Share with household' : 'Make private',
      icon: isPrivate ? Users : Lock,
      onPress: togglePrivacy,
    },
    canEdit && { title: 'Delete list', icon: Trash, isDestructive: true, onPress: deleteList },
  ];

  return (
    <>
      <IconButton icon={Ellipsis} label="List menu" onPress={() => setOpenSheet('menu')} />
      <MenuSheet
        isVisible={openSheet === 'menu'}
        onClose={() => setOpenSheet(null)}
        title={list.name}
        actions={menuActions.filter(action => action !== false)}
      />
      <ListNameSheet
        isVisible={openSheet === 'rename'}
        onClose={() => setOpenSheet(null)}
        title="Rename list"
        initialName={list.name}
        submitLabel="Save"
        onSubmit={name => actions.updateList(listId, { name })}
      />
    </>
  );
});
