import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { usePendingShare } from '../contexts/PendingShareContext';
import type { SharedContent } from '../platform/recipeSources';
import { findSharedUrl } from '../utils/recipes/recipeLinks';

function createImportAction(share: SharedContent) {
  if (share.kind === 'images') return StackActions.push('RecipePhotos', { sharedImageUris: share.imageUris });
  const url = findSharedUrl(share.text);
  return url
    ? StackActions.push('RecipeLink', { url, isShared: true })
    : StackActions.push('DescribeRecipe', { sharedText: share.text });
}

/** Each share gets a screen of its own, so that it never replaces one with unsaved work. */
export function useOpenPendingShare(): void {
  const navigation = useNavigation();
  const { pendingShare, clearPendingShare } = usePendingShare();

  useEffect(() => {
    if (!pendingShare) return;
    clearPendingShare();
    navigation.dispatch(createImportAction(pendingShare));
  }, [pendingShare, clearPendingShare, navigation]);
}
