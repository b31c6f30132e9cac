import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createBugReportBodyImagesMax } from '@/shared/api/generated/limits/reports';
import { Icon, Row, Touchable } from '@/shared/components';
import { createThemedStyles, radius, sizes, spacing } from '@/shared/theme';

import { ImageViewer, type ViewerImage } from './image-viewer';
import { Screenshot } from './screenshot';

const TILE_ASPECT_RATIO = 3 / 4;
const COLUMN_INDEXES = Array.from({ length: createBugReportBodyImagesMax }, (_, index) => index);

interface ScreenshotGridProps {
  images: (ViewerImage & { thumbnailUrl?: string })[];
  onRemove?: (index: number) => void;
  /** Fills the first free column. */
  addButton?: ReactNode;
}

/** One row of thumbnails. A tap opens the viewer. */
export function ScreenshotGrid({ images, onRemove, addButton }: ScreenshotGridProps) {
  const { t } = useTranslation('reports');
  const styles = useStyles();
  const [viewedIndex, setViewedIndex] = useState<number>();

  function renderColumn(index: number) {
    const image = images[index];
    if (!image) return index === images.length ? addButton : null;
    return (
      <>
        <Touchable
          aria-label={t('screenshots.view', { number: index + 1 })}
          onPress={() => setViewedIndex(index)}
          style={styles.thumbnail}
        >
          <Screenshot uri={image.thumbnailUrl ?? image.url} contentPosition="top" />
        </Touchable>
        {onRemove && (
          <Touchable
            aria-label={t('screenshots.remove', { number: index + 1 })}
            onPress={() => onRemove(index)}
            style={styles.removeTarget}
          >
            <View style={styles.removeBadge}>
              <Icon icon={X} color="onInverseSurface" size={sizes.iconSmall} />
            </View>
          </Touchable>
        )}
      </>
    );
  }

  return (
    <>
      <Row gap="sm" align="stretch">
        {COLUMN_INDEXES.map((index) => (
          <View key={index} style={styles.column}>
            {renderColumn(index)}
          </View>
        ))}
      </Row>
      {viewedIndex !== undefined && (
        <ImageViewer
          images={images}
          initialIndex={viewedIndex}
          onClose={() => setViewedIndex(undefined)}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  column: { flex: 1 },
  thumbnail: {
    aspectRatio: TILE_ASPECT_RATIO,
    overflow: 'hidden',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceVariant,
  },
  removeTarget: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'flex-end',
    padding: spacing.xs,
  },
  removeBadge: {
    padding: spacing.xs,
    borderRadius: radius.full,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.inverseSurface,
  },
}));
