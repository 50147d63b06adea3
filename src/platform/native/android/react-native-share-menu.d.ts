declare module 'react-native-share-menu' {
  /** The shape on Android. `data` is the text, or one or more content URIs. */
  export interface AndroidShare {
    mimeType: string;
    data: string | string[] | null;
  }

  const ShareMenu: {
    getInitialShare(callback: (share: AndroidShare | null) => void): void;
    addNewShareListener(callback: (share: AndroidShare | null) => void): { remove(): void };
  };
  export default ShareMenu;
}
