import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { BugReport } from '@/shared/api';
import {
  changeBugReportStatusBodyFixedVersionCodeMax,
  changeBugReportStatusBodyFixedVersionCodeMin,
  changeBugReportStatusBodyFixNoteMax,
} from '@/shared/api/generated/limits/reports';
import {
  BottomSheet,
  Button,
  confirmDiscard,
  FormTextField,
  showSnackbar,
  useShowError,
} from '@/shared/components';
import { applyServerFieldErrors, createOptionalTextSchema } from '@/shared/forms';

import { useChangeReportStatus } from '../queries';

const fixSchema = z.object({
  fixedVersionCode: z
    .string()
    .trim()
    .min(1, 'required')
    .regex(/^\d+$/, 'invalid')
    .transform(Number)
    .pipe(
      z
        .number('out_of_range')
        .min(changeBugReportStatusBodyFixedVersionCodeMin, 'out_of_range')
        .max(changeBugReportStatusBodyFixedVersionCodeMax, 'out_of_range'),
    ),
  fixNote: createOptionalTextSchema(changeBugReportStatusBodyFixNoteMax),
});

interface FixSheetProps {
  report: BugReport;
  onClose: () => void;
}

/** Asks the owner for the version code of a fix while it is mounted. It asks before discarding. */
export function FixSheet({ report, onClose }: FixSheetProps) {
  const { t } = useTranslation('reports');
  const showError = useShowError();
  const statusMutation = useChangeReportStatus(report.id);
  const form = useForm({
    resolver: zodResolver(fixSchema),
    defaultValues: {
      fixedVersionCode: report.fix?.versionCode.toString() ?? '',
      fixNote: report.fix?.note ?? '',
    },
  });
  const { isDirty } = form.formState;

  const submit = form.handleSubmit((fix) =>
    statusMutation.mutate(
      { status: 'fixed', ...fix },
      {
        onSuccess: () => {
          onClose();
          showSnackbar(t('changed.fixed'));
        },
        onError: (error) => {
          if (!applyServerFieldErrors(error, form)) showError(error);
        },
      },
    ),
  );

  async function requestClose() {
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  const { versionCode } = report;
  return (
    <BottomSheet
      visible
      onClose={() => void requestClose()}
      title={t('fix.title')}
      footer={
        <Button
          size="large"
          label={t('fix.submit')}
          loading={statusMutation.isPending}
          onPress={() => void submit()}
        />
      }
    >
      <FormTextField
        control={form.control}
        name="fixedVersionCode"
        label={t('fix.versionLabel')}
        hint={
          versionCode === undefined ? t('fix.versionHint') : t('fix.reportedHint', { versionCode })
        }
        inputMode="numeric"
      />
      <FormTextField
        control={form.control}
        name="fixNote"
        label={t('fix.noteLabel')}
        placeholder={t('fix.notePlaceholder')}
        characterLimit={changeBugReportStatusBodyFixNoteMax}
        optional
        multiline
      />
    </BottomSheet>
  );
}
