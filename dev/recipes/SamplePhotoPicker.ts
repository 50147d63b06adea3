import type { PhotoPicker, PhotoResult } from '../../src/platform/recipeSources';
import { SAMPLE_PHOTOS } from './samplePhotos';

export class SamplePhotoPicker implements PhotoPicker {
  nextResult: keyof typeof SAMPLE_PHOTOS | 'permissionDenied' = 'cookbook';

  async pickPhotos(): Promise<PhotoResult> {
    if (this.nextResult === 'permissionDenied') return { outcome: 'permissionDenied' };
    return { outcome: 'picked', imageUris: [SAMPLE_PHOTOS[this.nextResult].uri] };
  }
}
