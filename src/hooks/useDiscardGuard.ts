import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { DISCARD_CONFIRMATION, useConfirm } from '../contexts/ConfirmContext';

/** Asks before the screen is left while `hasUnsavedWork`. Call the returned function to leave after a save. */
export function useDiscardGuard(hasUnsavedWork: boolean, title = DISCARD_CONFIRMATION.title): () => void {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isLeavingAllowedRef = useRef(false);

  usePreventRemove(hasUnsavedWork, async ({ data }) => {
    if (isLeavingAllowedRef.current || (await confirm({ ...DISCARD_CONFIRMATION, title })))
      navigation.dispatch(data.action);
  });

  return () => {
    isLeavingAllowedRef.current = true;
  };
}
