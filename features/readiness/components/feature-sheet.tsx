import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Feature } from '@/shared/api';
import { saveFeatureBodyTitleMax } from '@/shared/api/generated/limits/readiness';
import { createRequiredTextSchema } from '@/shared/forms';

import { useSaveFeature } from '../queries';
import { TextSheet } from './text-sheet';

const titleSchema = createRequiredTextSchema(saveFeatureBodyTitleMax);

interface FeatureSheetProps {
  appId: string;
  /** Absent for a new feature. */
  feature?: Feature;
  onClose: () => void;
}

export function FeatureSheet({ appId, feature, onClose }: FeatureSheetProps) {
  const { t } = useTranslation('readiness');
  // One id for all attempts, so that a retry after a timeout adds no duplicate.
  const [featureId] = useState(() => feature?.id ?? randomUUID());
  const saveFeature = useSaveFeature(appId, featureId);
  return (
    <TextSheet
      title={feature ? t('testPlan.edit') : t('testPlan.add')}
      name="featureTitle"
      label={t('testPlan.label')}
      placeholder={t('testPlan.placeholder')}
      initialText={feature?.title}
      characterLimit={saveFeatureBodyTitleMax}
      schema={titleSchema}
      savedMessage={t('testPlan.saved')}
      onSave={saveFeature.mutateAsync}
      onClose={onClose}
    />
  );
}
