import {
  getPendingResultAsync,
  launchImageLibraryAsync,
  type ImagePickerResult,
} from 'expo-image-picker';

import type { ImagePicker, ImagePurpose, LocalImage, PickResult } from '../images';
import { convertImage } from './image-conversion';

async function convertResult(
  result: ImagePickerResult,
  purpose: ImagePurpose,
  maxCount?: number,
): Promise<PickResult> {
  if (result.canceled) return { status: 'cancelled' };
  const images: LocalImage[] = [];
  // One at a time, because a decoded photo can take 200 MB. An older picker ignores its limit.
  for (const asset of result.assets.slice(0, maxCount)) {
    images.push(await convertImage(asset.uri, purpose));
  }
  return { status: 'picked', images, skippedCount: result.assets.length - images.length };
}

/** The system picker needs no permission, but a work profile or a provider can still deny a read. */
function toFailure(error: unknown): PickResult {
  return { status: /permission|SecurityException/i.test(String(error)) ? 'denied' : 'failed' };
}

export const imagePicker: ImagePicker = {
  async pick(purpose, maxCount) {
    try {
      const result = await launchImageLibraryAsync({
        mediaTypes: 'images',
        allowsMultipleSelection: maxCount > 1,
        selectionLimit: maxCount,
      });
      return await convertResult(result, purpose, maxCount);
    } catch (error) {
      return toFailure(error);
    }
  },

  async getPendingResult(purpose) {
    try {
      const result = await getPendingResultAsync();
      if (!result) return null;
      return 'code' in result ? toFailure(result.message) : await convertResult(result, purpose);
    } catch (error) {
      return toFailure(error);
    }
  },
};
