import type { FileStorage, ImagePicker } from '@/shared/services';
import { createUriPart } from '@/shared/services/android/uri-part';

import gallery from './gallery.json';
import type { PhoneStore } from './phone-state';

function waitForNextChange(phone: PhoneStore): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = phone.subscribe(() => {
      unsubscribe();
      resolve();
    });
  });
}

export function createFakeImagePicker(phone: PhoneStore): ImagePicker {
  return {
    async pick(purpose, maxCount) {
      while (phone.getState().isPickerBusy) await waitForNextChange(phone);
      const { pickOutcome, pickedImages } = phone.getState();
      if (pickOutcome !== 'picked') return { status: pickOutcome };
      return {
        status: 'picked',
        images: (pickedImages ?? gallery[purpose]).slice(0, maxCount),
        skippedCount: pickedImages?.slice(maxCount).length,
      };
    },

    async getPendingResult() {
      const { pendingPickResult } = phone.getState();
      phone.setState({ pendingPickResult: null });
      return pendingPickResult;
    },
  };
}

/** The fake images are data URIs, which need no file. `persistedUris` records the copies. */
export function createFakeFileStorage(phone: PhoneStore): FileStorage {
  return {
    async persist(image) {
      phone.setState((state) => ({ persistedUris: [...state.persistedUris, image.uri] }));
      return image;
    },

    async remove(image) {
      const { persistedUris } = phone.getState();
      const removedIndex = persistedUris.indexOf(image.uri);
      phone.setState({ persistedUris: persistedUris.filter((_, index) => index !== removedIndex) });
    },

    async clearImageCache() {},

    async createUploadPart(image) {
      // React Native's FormData takes a URI; the standard one takes bytes.
      if ('getParts' in FormData.prototype) return createUriPart(image);
      const content = atob(image.uri.slice(image.uri.indexOf(',') + 1));
      const bytes = Uint8Array.from(content, (character) => character.charCodeAt(0));
      return new Blob([bytes], { type: image.mimeType });
    },
  };
}
