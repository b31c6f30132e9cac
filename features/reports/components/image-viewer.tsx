import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column, IconButton, Row, Text } from '@/shared/components';
import { createThemedStyles, spacing } from '@/shared/theme';

import type { Size } from '../zoom-layout';
import { ZoomableImage } from './zoomable-image';

export interface ViewerImage {
  url: string;
  /** Unknown for a picked file, which is then fitted like an image of the viewport's shape. */
  size?: Size;
}

interface ImageViewerProps {
  images: ViewerImage[];
  initialIndex: number;
  onClose: () => void;
}

/** Screenshots on the whole screen. Every gesture also has a button. */
export function ImageViewer({ images, initialIndex, onClose }: ImageViewerProps) {
  const { t } = useTranslation(['reports', 'common']);
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [index, setIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);
  const [viewport, setViewport] = useState<Size>();
  const image = images[index];
  const title = t('screenshots.position', { number: index + 1, total: images.length });

  function showAdjacentImage(step: number) {
    if (!images[index + step]) return;
    setIndex(index + step);
    setIsZoomed(false);
  }

  return (
    <Modal
      aria-label={title}
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      {/* On Android a modal is its own window, outside the app's gesture root. */}
      <GestureHandlerRootView
        style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
      >
        <Row gap="sm" style={styles.bar}>
          <IconButton
            icon={X}
            variant="square"
            label={t('common:actions.close')}
            onPress={onClose}
          />
          <Column fill>
            <Text role="heading" variant="cardTitle" aria-live="polite">
              {title}
            </Text>
          </Column>
        </Row>
        <View
          style={styles.viewport}
          onLayout={({ nativeEvent: { layout } }) =>
            setViewport({ width: layout.width, height: layout.height })
          }
        >
          {image && viewport && (
            <ZoomableImage
              key={index}
              uri={image.url}
              imageSize={image.size ?? viewport}
              viewport={viewport}
              isZoomed={isZoomed}
              onZoomChange={setIsZoomed}
              onSwipe={showAdjacentImage}
            />
          )}
        </View>
        <Row justify="center" gap="xl" style={styles.bar}>
          <IconButton
            icon={ChevronLeft}
            variant="circle"
            label={t('screenshots.previous')}
            disabled={index === 0}
            onPress={() => showAdjacentImage(-1)}
          />
          <IconButton
            icon={isZoomed ? ZoomOut : ZoomIn}
            variant="filled"
            label={t(isZoomed ? 'screenshots.zoomOut' : 'screenshots.zoomIn')}
            onPress={() => setIsZoomed(!isZoomed)}
          />
          <IconButton
            icon={ChevronRight}
            variant="circle"
            label={t('screenshots.next')}
            disabled={index === images.length - 1}
            onPress={() => showAdjacentImage(1)}
          />
        </Row>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  bar: { padding: spacing.md },
  viewport: { flex: 1, backgroundColor: colors.surfaceVariant },
}));
