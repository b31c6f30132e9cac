import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { disputeBugReportBodyNoteMax } from '@/shared/api/generated/limits/moderation';
import {
  BottomSheet,
  Button,
  FormTextField,
  Notice,
  showSnackbar,
  Text,
} from '@/shared/components';
import { createRequiredTextSchema } from '@/shared/forms';
import { useProblemMessages } from '@/shared/i18n';

import { useOpenReportCase, type ReportCaseKind } from '../queries';

const caseRequestSchema = z.object({ note: createRequiredTextSchema(disputeBugReportBodyNoteMax) });

interface ReportCaseSheetProps {
  kind: ReportCaseKind;
  reportId: string;
  visible: boolean;
  onClose: () => void;
}

/** Asks for the note of a case about a bug report. Closing the sheet keeps what was typed. */
export function ReportCaseSheet({ kind, reportId, visible, onClose }: ReportCaseSheetProps) {
  const { t } = useTranslation('safety');
  const { getErrorMessage } = useProblemMessages();
  const caseMutation = useOpenReportCase(kind, reportId);
  const form = useForm({ resolver: zodResolver(caseRequestSchema), defaultValues: { note: '' } });

  const submit = form.handleSubmit((request) =>
    caseMutation.mutate(request, {
      onSuccess: () => {
        onClose();
        showSnackbar(t(`${kind}.done`));
      },
    }),
  );

  return (
    <BottomSheet
      visible={visible}
      onClose={onClose}
      title={t(`${kind}.title`)}
      footer={
        <>
          {caseMutation.isError && (
            <Notice tone="error" message={getErrorMessage(caseMutation.error)} />
          )}
          <Button
            size="large"
            label={t('report.submit')}
            loading={caseMutation.isPending}
            onPress={() => void submit()}
          />
        </>
      }
    >
      <Text color="textSecondary">{t(`${kind}.explanation`)}</Text>
      <FormTextField
        control={form.control}
        name="note"
        label={t(`${kind}.noteLabel`)}
        characterLimit={disputeBugReportBodyNoteMax}
        multiline
      />
    </BottomSheet>
  );
}
