import { File, Paths } from 'expo-file-system';

import { fileStorage } from './file-storage';

function createCachedImage() {
  const file = new File(Paths.cache, 'picked.jpg');
  file.create({ overwrite: true });
  return { file, image: { uri: file.uri, mimeType: 'image/jpeg' } };
}

test('a persisted image can be uploaded after the cache is purged', async () => {
  const { file, image } = createCachedImage();
  const persisted = await fileStorage.persist(image);

  file.delete();

  expect(persisted.uri).toContain(Paths.document.uri);
  expect(await fileStorage.createUploadPart(persisted)).toEqual({
    uri: persisted.uri,
    name: 'image.jpg',
    type: 'image/jpeg',
  });
});

test('a removed image has no upload part', async () => {
  const persisted = await fileStorage.persist(createCachedImage().image);

  await fileStorage.remove(persisted);

  expect(await fileStorage.createUploadPart(persisted)).toBeNull();
});

test('removing a missing image is not an error', async () => {
  const image = { uri: new File(Paths.document, 'missing.jpg').uri, mimeType: 'image/jpeg' };

  await expect(fileStorage.remove(image)).resolves.toBeUndefined();
});
