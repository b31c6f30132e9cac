import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { ImagePurpose, LocalImage } from '../images';

const MAX_ICON_SIDE = 512;

/** A 1080×12000 scrolling capture stays readable, and a JPEG of this size fits the server's 5 MB. */
const MAX_SCREENSHOT_PIXELS = 8_000_000;
const MAX_SCREENSHOT_SHORT_SIDE = 1440;
const JPEG_QUALITY = 0.8;

const FORMATS = {
  icon: { saveOptions: { format: SaveFormat.PNG }, mimeType: 'image/png' },
  screenshot: {
    saveOptions: { format: SaveFormat.JPEG, compress: JPEG_QUALITY },
    mimeType: 'image/jpeg',
  },
};

interface Size {
  width: number;
  height: number;
}

function getCenterSquare({ width, height }: Size) {
  const side = Math.min(width, height);
  return {
    originX: Math.floor((width - side) / 2),
    originY: Math.floor((height - side) / 2),
    width: side,
    height: side,
  };
}

function getTargetSize({ width, height }: Size, purpose: ImagePurpose): Size {
  if (purpose === 'icon') {
    const side = Math.min(width, height, MAX_ICON_SIDE);
    return { width: side, height: side };
  }
  const scale = Math.min(
    1,
    MAX_SCREENSHOT_SHORT_SIDE / Math.min(width, height),
    Math.sqrt(MAX_SCREENSHOT_PIXELS / (width * height)),
  );
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}

/** Decodes any format that Android reads and encodes it anew: upright, smaller, without metadata. */
export async function convertImage(uri: string, purpose: ImagePurpose): Promise<LocalImage> {
  const context = ImageManipulator.manipulate(uri);
  try {
    // The picker's dimensions can precede the EXIF rotation; the decoded image's do not.
    const original = await context.renderAsync();
    const size = { width: original.width, height: original.height };
    original.release();

    if (purpose === 'icon') context.crop(getCenterSquare(size));
    const converted = await context.resize(getTargetSize(size, purpose)).renderAsync();
    const { saveOptions, mimeType } = FORMATS[purpose];
    const file = await converted.saveAsync(saveOptions).finally(() => converted.release());
    return { uri: file.uri, mimeType };
  } finally {
    context.release();
  }
}
