import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useConfirm } from '../contexts/ConfirmContext';

/** Asks before the screen closes, by button, gesture or hardware Back, while `hasUnsavedChanges`. */
export function useDiscardConfirmation(hasUnsavedChanges: boolean): void {
  const navigation = useNavigation();
  const confirm = useConfirm();
  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const isConfirmed = await confirm({
      title: 'Discard your changes?',
      message: 'They haven’t been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });
}
