import Check from 'lucide-react-native/icons/check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Feature } from '@/shared/api';
import { ActionMenu, confirm, ListRow, showSnackbar, useShowError } from '@/shared/components';

import { useDeleteFeature } from '../queries';
import { FeatureSheet } from './feature-sheet';

export function FeatureRow({ appId, feature }: { appId: string; feature: Feature }) {
  const { t } = useTranslation('readiness');
  const showError = useShowError();
  const deleteFeature = useDeleteFeature(appId, feature.id);
  const [isEditing, setIsEditing] = useState(false);
  const { title, testerCount } = feature;
  const isTried = testerCount > 0;

  async function removeFeature() {
    const isConfirmed = await confirm({
      title: t('testPlan.removeTitle'),
      message: t('testPlan.removeMessage'),
      confirmLabel: t('testPlan.remove'),
      destructive: true,
    });
    if (!isConfirmed) return;
    await deleteFeature.mutateAsync().then(() => showSnackbar(t('testPlan.removed')), showError);
  }

  return (
    <>
      <ListRow
        icon={isTried ? Check : CircleDashed}
        tone={isTried ? 'success' : 'warning'}
        title={title}
        description={isTried ? t('testPlan.tried', { count: testerCount }) : t('testPlan.untried')}
        trailing={
          <ActionMenu
            variant="plain"
            loading={deleteFeature.isPending}
            title={title}
            label={t('testPlan.menu', { title })}
            actions={[
              { label: t('testPlan.edit'), icon: Pencil, onPress: () => setIsEditing(true) },
              {
                label: t('testPlan.remove'),
                icon: Trash,
                destructive: true,
                onPress: () => void removeFeature(),
              },
            ]}
          />
        }
      />
      {isEditing && (
        <FeatureSheet appId={appId} feature={feature} onClose={() => setIsEditing(false)} />
      )}
    </>
  );
}
