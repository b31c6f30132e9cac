import { getZoomLayout } from './zoom-layout';

const VIEWPORT = { width: 400, height: 800 };

test('fits the whole image into the viewport', () => {
  const { fittedSize } = getZoomLayout({ width: 2000, height: 1000 }, VIEWPORT);

  expect(fittedSize).toEqual({ width: 400, height: 200 });
});

test('zooms a scrolling capture to the width of the viewport', () => {
  const { fittedSize, readingScale } = getZoomLayout({ width: 1080, height: 12000 }, VIEWPORT);

  expect(fittedSize.width * readingScale).toBeCloseTo(VIEWPORT.width);
});
