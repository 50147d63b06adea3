import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { DISCARD_CONFIRMATION, useConfirm, type ConfirmOptions } from '../contexts/ConfirmContext';

/** Asks before the screen is left while `hasUnsavedWork`. Call the returned function to leave after a save. */
export function useDiscardGuard(hasUnsavedWork: boolean, confirmation: Partial<ConfirmOptions> = {}): () => void {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isLeavingAllowedRef = useRef(false);

  usePreventRemove(hasUnsavedWork, async ({ data }) => {
    if (isLeavingAllowedRef.current || (await confirm({ ...DISCARD_CONFIRMATION, ...confirmation })))
      navigation.dispatch(data.action);
  });

  return () => {
    isLeavingAllowedRef.current = true;
  };
}
