import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import type { FileStorage } from '../images';
import { createUriPart, getFileExtension } from './uri-part';

const DIRECTORY_NAME = 'images';

export const fileStorage: FileStorage = {
  async persist(image) {
    const directory = new Directory(Paths.document, DIRECTORY_NAME);
    directory.create({ idempotent: true });
    const copy = new File(directory, `${randomUUID()}.${getFileExtension(image)}`);
    await new File(image.uri).copy(copy);
    return { uri: copy.uri, mimeType: image.mimeType };
  },

  async remove(image) {
    const file = new File(image.uri);
    if (file.exists) file.delete();
  },

  async clearImageCache() {
    await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
  },

  createUploadPart: async (image) => (new File(image.uri).exists ? createUriPart(image) : null),
};
