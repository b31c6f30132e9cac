import ImagePlus from 'lucide-react-native/icons/image-plus';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AppIcon,
  Button,
  Column,
  FieldLabel,
  FieldMessage,
  IconButton,
  Notice,
  Row,
  TextColumn,
} from '@/shared/components';
import { usePendingPick } from '@/shared/forms';
import { useServices, type LocalImage, type PickResult } from '@/shared/services';

const PREVIEW_SIZE = 64;

interface IconPickerProps {
  app: { name: string; packageId: string; iconUrl?: string };
  /** Called with null to remove the icon. A rejection is shown as a failed pick. */
  onChange: (icon: LocalImage | null) => Promise<void> | void;
  isSaving?: boolean;
  error?: string;
}

export function IconPicker({ app, onChange, isSaving = false, error }: IconPickerProps) {
  const { t } = useTranslation('registration');
  const { imagePicker, openSettings } = useServices();
  const [status, setStatus] = useState<PickResult['status'] | 'picking'>();

  async function applyResult(result: PickResult) {
    try {
      if (result.status === 'picked' && result.images[0]) await onChange(result.images[0]);
      setStatus(result.status);
    } catch {
      setStatus('failed');
    }
  }

  async function pickIcon() {
    setStatus('picking');
    await applyResult(await imagePicker.pick('icon', 1));
  }

  usePendingPick('icon', applyResult);

  const isBusy = isSaving || status === 'picking';
  return (
    <Column gap="sm">
      <Row>
        <FieldLabel label={t('icon.label')} optional />
      </Row>
      <Row wrap>
        <AppIcon app={app} size={PREVIEW_SIZE} />
        <TextColumn>
          <Row>
            <Button
              fill
              variant="secondary"
              icon={ImagePlus}
              label={app.iconUrl ? t('icon.change') : t('icon.choose')}
              loading={isBusy}
              onPress={() => void pickIcon()}
            />
            {app.iconUrl ? (
              <IconButton
                icon={Trash}
                label={t('icon.remove')}
                disabled={isBusy}
                onPress={() => void onChange(null)}
              />
            ) : null}
          </Row>
        </TextColumn>
      </Row>
      <FieldMessage error={status === 'failed' ? t('icon.failed') : error} />
      {status === 'denied' && (
        <Notice
          tone="warning"
          message={t('icon.denied')}
          action={{ label: t('icon.openSettings'), onPress: () => void openSettings() }}
        />
      )}
    </Column>
  );
}
