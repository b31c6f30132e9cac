import CirclePause from 'lucide-react-native/icons/circle-pause';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Assignment } from '@/shared/api';
import {
  createBugReportBodyStepsMax,
  createBugReportBodyTitleMax,
} from '@/shared/api/generated/limits/reports';
import { Button, Card, FormTextField, IconButton, Notice, StackScreen } from '@/shared/components';

import { useReportForm } from '../hooks/use-report-form';
import { isDraftEmpty, type ReportDraft } from '../report-draft';
import { DeviceFactsPanel } from './device-facts-panel';
import { ScreenshotField } from './screenshot-field';
import { TypePicker } from './type-picker';

interface ReportFormProps {
  assignment: Assignment;
  initialValues: ReportDraft;
}

export function ReportForm({ assignment, initialValues }: ReportFormProps) {
  const { t } = useTranslation('reports');
  const { form, deviceFacts, submit, discardDraft } = useReportForm(assignment, initialValues);
  const { control } = form;
  const [type, images] = useWatch({ control, name: ['type', 'images'] });
  const isEmpty = useWatch({ control, compute: isDraftEmpty });
  const [isPicking, setIsPicking] = useState(false);

  return (
    <StackScreen
      title={t('form.title')}
      subtitle={assignment.app.name}
      right={
        !isEmpty && (
          <IconButton
            icon={Trash}
            variant="square"
            label={t('discard.confirm')}
            onPress={() => void discardDraft()}
          />
        )
      }
      footer={
        <Button
          size="large"
          icon={SendHorizontal}
          label={t('form.submit')}
          loading={form.formState.isSubmitting}
          disabledReason={isPicking ? t('screenshots.adding') : undefined}
          onPress={() => void submit()}
        />
      }
    >
      <TypePicker value={type} onChange={(nextType) => form.setValue('type', nextType)} />
      {type === 'session_failed' && !assignment.endedAt && (
        <Notice icon={CirclePause} message={t('form.pauseNotice')} />
      )}
      <Card>
        <FormTextField
          control={control}
          name="title"
          label={t('form.titleLabel')}
          placeholder={t(`form.titlePlaceholder.${type}`)}
          characterLimit={createBugReportBodyTitleMax}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('steps')}
        />
        <FormTextField
          control={control}
          name="steps"
          label={t(`stepsLabel.${type}`)}
          placeholder={t(`form.stepsPlaceholder.${type}`)}
          characterLimit={createBugReportBodyStepsMax}
          multiline
        />
        <ScreenshotField
          images={images}
          onChange={(nextImages) => form.setValue('images', nextImages)}
          isPicking={isPicking}
          onPickingChange={setIsPicking}
        />
        <DeviceFactsPanel title={t('device.attached')} facts={deviceFacts} />
      </Card>
    </StackScreen>
  );
}
