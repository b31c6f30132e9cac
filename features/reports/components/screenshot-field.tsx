import ImageOff from 'lucide-react-native/icons/image-off';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { createBugReportBodyImagesMax } from '@/shared/api/generated/limits/reports';
import { Column, FieldLabel, Icon, Notice, Row, Text, Touchable } from '@/shared/components';
import { usePendingPick } from '@/shared/forms';
import { useServices, type LocalImage, type PickResult } from '@/shared/services';
import { createThemedStyles, radius, spacing, useTheme } from '@/shared/theme';

import { ScreenshotGrid } from './screenshot-grid';

interface ScreenshotFieldProps {
  /** Persisted files. The field persists what is picked and deletes what is removed. */
  images: LocalImage[];
  onChange: (images: LocalImage[]) => void;
  /** True from opening the picker until the picked images are converted and persisted. */
  isPicking: boolean;
  onPickingChange: (isPicking: boolean) => void;
}

export function ScreenshotField(props: ScreenshotFieldProps) {
  const { images, onChange, isPicking, onPickingChange } = props;
  const { t } = useTranslation(['reports', 'common']);
  const styles = useStyles();
  const { colors } = useTheme();
  const { imagePicker, fileStorage, openSettings } = useServices();
  const [status, setStatus] = useState<PickResult['status']>();
  const [skippedCount, setSkippedCount] = useState(0);
  const freeCount = createBugReportBodyImagesMax - images.length;

  async function addPickedImages(result: PickResult) {
    try {
      if (result.status === 'picked') {
        const picked = result.images.slice(0, freeCount);
        onChange([...images, ...(await Promise.all(picked.map(fileStorage.persist)))]);
        setSkippedCount((result.skippedCount ?? 0) + result.images.length - picked.length);
      }
      setStatus(result.status);
    } catch {
      setStatus('failed');
    }
  }

  async function pickImages() {
    setStatus(undefined);
    setSkippedCount(0);
    onPickingChange(true);
    await addPickedImages(await imagePicker.pick('screenshot', freeCount));
    onPickingChange(false);
  }

  function removeImage(removedIndex: number) {
    const removedImage = images[removedIndex];
    if (isPicking || !removedImage) return;
    onChange(images.filter((_, index) => index !== removedIndex));
    setSkippedCount(0);
    void fileStorage.remove(removedImage);
  }

  usePendingPick('screenshot', addPickedImages);

  const addButton = (
    <Touchable
      aria-label={t('screenshots.add')}
      disabled={isPicking}
      onPress={() => void pickImages()}
      style={styles.addButton}
    >
      {isPicking ? (
        <ActivityIndicator aria-hidden color={colors.primary} />
      ) : (
        <Icon icon={ImagePlus} color="primary" />
      )}
      <Text variant="caption" weight="medium" color="primary" align="center">
        {t(images.length === 0 ? 'screenshots.add' : 'screenshots.addAnother')}
      </Text>
    </Touchable>
  );

  return (
    <Column gap="sm">
      <Row justify="space-between">
        <FieldLabel label={t('screenshots.title')} optional />
        <Text variant="label" weight="regular" color="textSecondary">
          {t('common:field.counter', {
            length: images.length,
            limit: createBugReportBodyImagesMax,
          })}
        </Text>
      </Row>
      {images.length === 0 ? (
        addButton
      ) : (
        <ScreenshotGrid
          images={images.map(({ uri }) => ({ url: uri }))}
          onRemove={removeImage}
          addButton={addButton}
        />
      )}
      {skippedCount > 0 && (
        <Notice
          tone="warning"
          message={t('screenshots.skipped', {
            count: skippedCount,
            limit: createBugReportBodyImagesMax,
          })}
        />
      )}
      {status === 'denied' && (
        <Notice
          tone="warning"
          icon={ImageOff}
          message={t('screenshots.denied')}
          action={{ label: t('screenshots.openSettings'), onPress: () => void openSettings() }}
        />
      )}
      {status === 'failed' && <Notice tone="error" message={t('screenshots.failed')} />}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  addButton: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.lg,
    borderRadius: radius.control,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outlineStrong,
  },
}));
