import Handshake from 'lucide-react-native/icons/handshake';
import { useEffect } from 'react';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

import type { AppSummary } from '@/shared/api';
import { AppIcon, Celebration, IconTile, Row } from '@/shared/components';

const APP_ICON_SIZE = 56;
const SYMBOL_SIZE = 72;
const START_OFFSET = 48;
const SPRING = { duration: 600, dampingRatio: 0.6 };

/** The two apps slide together around a handshake. Reanimated skips it when motion is reduced. */
export function AcceptedEmblem(props: { partnerApp: AppSummary; ownApp: AppSummary }) {
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withSpring(1, SPRING)), [progress]);

  const leftStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: interpolate(progress.get(), [0, 1], [-START_OFFSET, 0]) }],
  }));
  const rightStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: interpolate(progress.get(), [0, 1], [START_OFFSET, 0]) }],
  }));

  return (
    <Row justify="center" aria-hidden>
      <Animated.View style={leftStyle}>
        <AppIcon app={props.partnerApp} size={APP_ICON_SIZE} />
      </Animated.View>
      <Celebration distance={SYMBOL_SIZE}>
        <IconTile icon={Handshake} tone="success" shape="circle" size={SYMBOL_SIZE} />
      </Celebration>
      <Animated.View style={rightStyle}>
        <AppIcon app={props.ownApp} size={APP_ICON_SIZE} />
      </Animated.View>
    </Row>
  );
}
