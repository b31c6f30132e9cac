import type { LocalImage } from '../images';

export function getFileExtension(image: LocalImage): string {
  return image.mimeType === 'image/png' ? 'png' : 'jpg';
}

/** React Native's FormData takes this object where the standard one, and its type, takes a Blob. */
export function createUriPart(image: LocalImage): Blob {
  const part = { uri: image.uri, name: `image.${getFileExtension(image)}`, type: image.mimeType };
  return part as unknown as Blob;
}
