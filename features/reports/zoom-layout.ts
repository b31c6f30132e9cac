export interface Size {
  width: number;
  height: number;
}

const MIN_READING_SCALE = 2;
const MAX_SCALE_OVER_READING = 3;

/**
 * `fittedSize` shows the whole image. `readingScale` is the zoom of a double tap: it lets a long
 * scrolling capture fill the viewport's width.
 */
export function getZoomLayout(image: Size, viewport: Size) {
  const fitRatio = Math.min(viewport.width / image.width, viewport.height / image.height);
  const fittedSize = { width: image.width * fitRatio, height: image.height * fitRatio };
  const readingScale = Math.max(MIN_READING_SCALE, viewport.width / fittedSize.width);
  return { fittedSize, readingScale, maxScale: readingScale * MAX_SCALE_OVER_READING };
}
