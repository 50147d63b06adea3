import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext } from 'react';
import { AppState } from 'react-native';

/** Returns a function that tells whether the screen in front belongs to `listId` at the time of the call. */
export function useIsListOnScreen(): (listId: string) => boolean {
  const container = useContext(NavigationContainerRefContext);
  return listId => {
    const params: { listId?: string } | undefined = container?.getCurrentRoute()?.params;
    return AppState.currentState !== 'background' && params?.listId === listId;
  };
}
