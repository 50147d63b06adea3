import ShareMenu, { type AndroidShare } from 'react-native-share-menu';
import type { SharedContent, ShareInbox } from '../../recipeSources';

function toSharedContent(share: AndroidShare | null): SharedContent | null {
  if (!share?.data) return null;
  const values = [share.data].flat();
  if (share.mimeType === 'text/plain') return { kind: 'text', text: values.join('\n') };
  // A `file://` URI from another app could name one of Punnet's own files.
  const imageUris = values.filter(uri => uri.startsWith('content://'));
  return imageUris.length > 0 ? { kind: 'images', imageUris } : null;
}

export const shareInbox: ShareInbox = {
  onShare(handler) {
    // The library reports every intent, with null for one that is not a share.
    function receiveShare(share: AndroidShare | null) {
      const content = toSharedContent(share);
      if (content) handler(content);
    }
    ShareMenu.getInitialShare(receiveShare);
    const subscription = ShareMenu.addNewShareListener(receiveShare);
    return () => subscription.remove();
  },
};
