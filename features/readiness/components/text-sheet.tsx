import { zodResolver } from '@hookform/resolvers/zod';
import type { ComponentProps } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  BottomSheet,
  Button,
  confirmDiscard,
  FormTextField,
  showSnackbar,
  useShowError,
  type TextField,
} from '@/shared/components';

type FieldProps = Pick<
  ComponentProps<typeof TextField>,
  'label' | 'hint' | 'placeholder' | 'characterLimit' | 'multiline' | 'inputMode'
>;

interface TextSheetProps extends FieldProps {
  title: string;
  /** The request's name for the field, which selects its error sentences. */
  name: string;
  initialText?: string;
  schema: z.ZodType<string, string>;
  savedMessage: string;
  onSave: (text: string) => Promise<unknown>;
  onClose: () => void;
}

/** Edits one text while it is mounted. It stays open after a failed save, and asks before discarding. */
export function TextSheet({
  title,
  name,
  initialText = '',
  schema,
  savedMessage,
  onSave,
  onClose,
  ...fieldProps
}: TextSheetProps) {
  const { t } = useTranslation();
  const showError = useShowError();
  const form = useForm({
    resolver: zodResolver(z.object({ [name]: schema })),
    defaultValues: { [name]: initialText },
  });
  const { isDirty, isSubmitting } = form.formState;

  const save = form.handleSubmit(async (values) => {
    try {
      await onSave(values[name] ?? '');
      onClose();
      showSnackbar(savedMessage);
    } catch (error) {
      showError(error);
    }
  });

  async function requestClose() {
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  return (
    <BottomSheet
      visible
      title={title}
      onClose={() => void requestClose()}
      footer={
        <Button
          size="large"
          label={t('actions.save')}
          loading={isSubmitting}
          onPress={() => void save()}
        />
      }
    >
      <FormTextField {...fieldProps} control={form.control} name={name} autoFocus />
    </BottomSheet>
  );
}
