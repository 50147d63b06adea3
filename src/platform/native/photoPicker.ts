import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary, type ImagePickerResponse } from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import type { PhotoPicker, PhotoResult } from '../recipeSources';

const MAX_PHOTO_COUNT = 10;
/** Large enough for small print, and it bounds the memory that recognition needs. */
const PHOTO_OPTIONS = { mediaType: 'photo', maxWidth: 3000, maxHeight: 3000, quality: 0.9 } as const;

function toPhotoResult({ assets = [], errorCode }: ImagePickerResponse): PhotoResult {
  if (errorCode) return { outcome: errorCode === 'permission' ? 'permissionDenied' : 'unavailable' };
  const imageUris = assets.flatMap(({ uri }) => uri ?? []);
  return imageUris.length > 0 ? { outcome: 'picked', imageUris } : { outcome: 'cancelled' };
}

async function takePhoto(): Promise<PhotoResult> {
  // Without access, iOS shows a black viewfinder. Android uses the camera app, which needs no permission.
  const status = Platform.OS === 'ios' ? await request(PERMISSIONS.IOS.CAMERA) : RESULTS.GRANTED;
  if (status === RESULTS.UNAVAILABLE) return { outcome: 'unavailable' };
  if (status !== RESULTS.GRANTED) return { outcome: 'permissionDenied' };
  return toPhotoResult(await launchCamera(PHOTO_OPTIONS));
}

/** The system's picker needs no permission on either platform. */
async function selectPhotos(): Promise<PhotoResult> {
  return toPhotoResult(await launchImageLibrary({ ...PHOTO_OPTIONS, selectionLimit: MAX_PHOTO_COUNT }));
}

export const photoPicker: PhotoPicker = {
  pickPhotos: source => (source === 'camera' ? takePhoto() : selectPhotos()),
};
