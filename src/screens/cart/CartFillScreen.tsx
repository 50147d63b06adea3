import { ListGate } from '../../components/lists/ListGate';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { ScreenProps } from '../../navigation/types';
import { CartUnavailable } from './CartUnavailable';

export function CartFillScreen({ route }: ScreenProps<'CartFill'>) {
  const { listId, branchId } = route.params;
  return (
    <ListGate listId={listId}>
      {list => {
        const branch = list.branches.find(({ id }) => id === branchId);
        return (
          <Screen>
            <ScreenHeader title="Fill cart" />
            {branch && <CartUnavailable listId={listId} branch={branch} />}
          </Screen>
        );
      }}
    </ListGate>
  );
}
