import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { decideModerationCaseBodyReasonMax } from '@/shared/api/generated/limits/moderation';
import {
  BottomSheet,
  Button,
  Column,
  FormTextField,
  Notice,
  RadioRow,
  showSnackbar,
} from '@/shared/components';
import { createRequiredTextSchema } from '@/shared/forms';
import { useProblemMessages } from '@/shared/i18n';

import { ACTION_APPEARANCE } from '../appearance';
import { useTakeAction, type ActionRequest } from '../queries';

const reasonSchema = z.object({
  reason: createRequiredTextSchema(decideModerationCaseBodyReasonMax),
});

interface ActionSheetProps {
  request: ActionRequest;
  visible: boolean;
  onClose: () => void;
  onTaken?: () => void;
}

/** Says what an action does, asks for its reason and takes it. */
export function ActionSheet({ request, visible, onClose, onTaken }: ActionSheetProps) {
  const { t } = useTranslation('admin');
  const { getErrorMessage } = useProblemMessages();
  const actionMutation = useTakeAction(request);
  const form = useForm({ resolver: zodResolver(reasonSchema), defaultValues: { reason: '' } });
  const reason = useWatch({ control: form.control, name: 'reason' });

  const { type, subject } = request;
  const { icon, tone } = ACTION_APPEARANCE[type];
  const isDestructive = tone === 'error';
  const presets = t(`action.${type}.presets`, { returnObjects: true });

  const submit = form.handleSubmit((values) =>
    actionMutation.mutate(values.reason, {
      onSuccess: () => {
        onClose();
        form.reset();
        showSnackbar(t(`action.${type}.done`));
        onTaken?.();
      },
    }),
  );

  return (
    <BottomSheet
      visible={visible}
      onClose={onClose}
      title={t(`action.${type}.label`)}
      footer={
        <>
          {actionMutation.isError && (
            <Notice tone="error" message={getErrorMessage(actionMutation.error)} />
          )}
          <Button
            size="large"
            variant={isDestructive ? 'destructive' : 'primary'}
            label={t(`action.${type}.confirm`)}
            loading={actionMutation.isPending}
            onPress={() => void submit()}
          />
        </>
      }
    >
      <Notice
        icon={icon}
        tone={isDestructive ? 'warning' : 'info'}
        title={subject}
        message={t(`action.${type}.effect`)}
      />
      <Column role="radiogroup" gap="none">
        {presets.map((preset) => (
          <RadioRow
            key={preset}
            label={preset}
            selected={reason === preset}
            onPress={() => form.setValue('reason', preset, { shouldValidate: true })}
          />
        ))}
      </Column>
      <FormTextField
        control={form.control}
        name="reason"
        label={t('reason.label')}
        placeholder={t('reason.placeholder')}
        hint={type === 'suspend' ? t('reason.shownHint') : t('reason.logHint')}
        characterLimit={decideModerationCaseBodyReasonMax}
      />
    </BottomSheet>
  );
}
