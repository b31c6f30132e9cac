import { Children, type PropsWithChildren } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Row } from './layout';

/** At the default font scale. It fits a short label on one line. */
const MIN_BUTTON_WIDTH = 108;

/** Buttons of equal width, side by side. They stack at a large font scale. */
export function ButtonRow({ children }: PropsWithChildren) {
  const { fontScale } = useWindowDimensions();
  const cellStyle = { flexGrow: 1, flexShrink: 1, flexBasis: MIN_BUTTON_WIDTH * fontScale };
  return (
    <Row wrap align="flex-start">
      {Children.map(children, (button) => button && <View style={cellStyle}>{button}</View>)}
    </Row>
  );
}
