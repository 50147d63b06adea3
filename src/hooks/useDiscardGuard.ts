import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useConfirm } from '../contexts/ConfirmContext';

/** Asks before the screen is left while `hasUnsavedWork`. Call the returned function to leave after a save. */
export function useDiscardGuard(hasUnsavedWork: boolean, title = 'Discard your changes?'): () => void {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isLeavingAllowedRef = useRef(false);

  usePreventRemove(hasUnsavedWork, async ({ data }) => {
    const options = {
      title,
      message: 'What you have here isn’t saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
    };
    if (isLeavingAllowedRef.current || (await confirm({ ...options, isDestructive: true })))
      navigation.dispatch(data.action);
  });

  return () => {
    isLeavingAllowedRef.current = true;
  };
}
