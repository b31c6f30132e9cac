import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.5;
const SHORT_WINDOW_HEIGHT = 720;

/** The `maxFontSizeMultiplier` of text in a header or footer, which does not scroll. */
export const FIXED_BAR_MAX_FONT_SCALE = 1.3;

/** Whether text is so large that a layout gives it the width of its decoration. */
export function useIsLargeFontScale(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}

/** Whether an illustration must shrink to keep the action below it in view. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
}
