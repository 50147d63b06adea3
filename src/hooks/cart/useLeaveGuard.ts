import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useConfirm } from '../../contexts/ConfirmContext';

/** Asks before the screen is left while `isFilling`, since leaving cancels the fill. */
export function useLeaveGuard(isFilling: boolean): void {
  const navigation = useNavigation();
  const confirm = useConfirm();
  usePreventRemove(isFilling, async ({ data }) => {
    const isConfirmed = await confirm({
      title: 'Stop filling your cart?',
      message: 'What’s been added stays in your cart. Filling it again won’t double anything.',
      confirmLabel: 'Stop and leave',
      cancelLabel: 'Keep filling',
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });
}
