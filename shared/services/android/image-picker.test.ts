import { ImageManipulator, type ImageManipulatorContext } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchImageLibraryAsync,
  type ImagePickerResult,
} from 'expo-image-picker';

import { imagePicker } from './image-picker';

jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

const CONVERTED_URI = 'file:///cache/converted';

function buildPickerResult(imageCount: number): ImagePickerResult {
  const asset = { uri: 'file:///cache/heic.jpeg', width: 1, height: 1, mimeType: 'image/heic' };
  return { canceled: false, assets: Array(imageCount).fill(asset) };
}

/** Makes every picked file decode to the given size. */
function mockDecodedSize(width: number, height: number) {
  const image = { width, height, release() {}, saveAsync: async () => ({ uri: CONVERTED_URI }) };
  const context = {
    crop: jest.fn().mockReturnThis(),
    resize: jest.fn().mockReturnThis(),
    renderAsync: jest.fn().mockResolvedValue(image),
    release() {},
  };
  jest
    .mocked(ImageManipulator.manipulate)
    .mockReturnValue(context as unknown as ImageManipulatorContext);
  return context;
}

beforeEach(() => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue(buildPickerResult(1));
  mockDecodedSize(1080, 2400);
});

test('converts a HEIC screenshot to JPEG', async () => {
  expect(await imagePicker.pick('screenshot', 3)).toEqual({
    status: 'picked',
    images: [{ uri: CONVERTED_URI, mimeType: 'image/jpeg' }],
    skippedCount: 0,
  });
});

test.each([
  ['keeps the size of a screenshot', [1080, 2400], { width: 1080, height: 2400 }],
  ['downsizes a photo', [8000, 6000], { width: 1920, height: 1440 }],
  ['keeps a scrolling capture readable', [1080, 12000], { width: 849, height: 9428 }],
] as const)('%s', async (_title, [width, height], expected) => {
  const context = mockDecodedSize(width, height);

  await imagePicker.pick('screenshot', 1);

  expect(context.resize).toHaveBeenCalledWith(expected);
});

test('crops an icon to its centre square', async () => {
  const context = mockDecodedSize(2000, 1000);

  await imagePicker.pick('icon', 1);

  expect(context.crop).toHaveBeenCalledWith({
    originX: 500,
    originY: 0,
    width: 1000,
    height: 1000,
  });
  expect(context.resize).toHaveBeenCalledWith({ width: 512, height: 512 });
});

test('returns at most maxCount images when the picker ignores its limit', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue(buildPickerResult(5));

  expect(await imagePicker.pick('screenshot', 2)).toMatchObject({
    images: { length: 2 },
    skippedCount: 3,
  });
});

test('reports a dismissed picker as cancelled', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await imagePicker.pick('screenshot', 1)).toEqual({ status: 'cancelled' });
});

test('reports a refused read as denied', async () => {
  jest.mocked(launchImageLibraryAsync).mockRejectedValue(new Error('java.lang.SecurityException'));

  expect(await imagePicker.pick('screenshot', 1)).toEqual({ status: 'denied' });
});

test('reports a file that cannot be decoded as failed', async () => {
  mockDecodedSize(1, 1).renderAsync.mockRejectedValue(new Error('Could not load the image'));

  expect(await imagePicker.pick('screenshot', 1)).toEqual({ status: 'failed' });
});

test('converts a pick during which Android killed the app', async () => {
  jest.mocked(getPendingResultAsync).mockResolvedValue(buildPickerResult(1));

  expect(await imagePicker.getPendingResult('icon')).toEqual({
    status: 'picked',
    images: [{ uri: CONVERTED_URI, mimeType: 'image/png' }],
    skippedCount: 0,
  });
});
