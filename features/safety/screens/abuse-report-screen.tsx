import { zodResolver } from '@hookform/resolvers/zod';
import { Redirect, useLocalSearchParams } from 'expo-router';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { AbuseCategory, type CaseSubjectType } from '@/shared/api';
import { reportAbuseBodyNoteMax } from '@/shared/api/generated/limits/moderation';
import {
  Button,
  Card,
  Column,
  FieldMessage,
  FormTextField,
  navigateBack,
  Notice,
  RadioRow,
  SectionHeader,
  showSnackbar,
  StackScreen,
  useDiscardGuard,
  useShowError,
} from '@/shared/components';
import { createOptionalTextSchema } from '@/shared/forms';

import { abuseReportParamsSchema, type AbuseReportParams } from '../abuse-report-route';
import { useReportAbuse } from '../queries';

const CATEGORIES_BY_SUBJECT_TYPE: Record<CaseSubjectType, AbuseCategory[]> = {
  member: ['spam', 'harassment', 'fake_testing', 'inappropriate', 'other'],
  app: ['malware', 'spam', 'inappropriate', 'package_id_claim', 'other'],
  report: ['spam', 'harassment', 'inappropriate', 'other'],
  message: ['spam', 'harassment', 'inappropriate', 'other'],
};

const formSchema = z.object({
  category: z.enum(AbuseCategory),
  note: createOptionalTextSchema(reportAbuseBodyNoteMax),
});

function AbuseReportForm({ subjectType, subjectId, category }: AbuseReportParams) {
  const { t } = useTranslation('safety');
  const showError = useShowError();
  const reportMutation = useReportAbuse();
  const form = useForm<z.infer<typeof formSchema>>({
    resolver: zodResolver(formSchema),
    defaultValues: { category, note: '' },
  });
  const { field, fieldState } = useController({ control: form.control, name: 'category' });
  const allowLeaving = useDiscardGuard(Boolean(form.formState.dirtyFields.note));

  const submit = form.handleSubmit((values) =>
    reportMutation.mutate(
      { subjectType, subjectId, ...values },
      {
        onSuccess: () => {
          allowLeaving();
          navigateBack();
          showSnackbar(t('report.done'));
        },
        onError: showError,
      },
    ),
  );

  return (
    <StackScreen
      title={t(`report.title.${subjectType}`)}
      footer={
        <Button
          size="large"
          label={t('report.submit')}
          loading={reportMutation.isPending}
          onPress={() => void submit()}
        />
      }
    >
      <Card>
        <Column gap="none">
          <SectionHeader title={t('report.question')} />
          <FieldMessage error={fieldState.error && t('report.categoryRequired')} />
        </Column>
        <Column role="radiogroup" gap="xs">
          {CATEGORIES_BY_SUBJECT_TYPE[subjectType].map((option) => (
            <RadioRow
              key={option}
              label={t(`category.${option}.label`)}
              description={t(`category.${option}.description`)}
              selected={field.value === option}
              onPress={() => field.onChange(option)}
            />
          ))}
        </Column>
      </Card>
      <FormTextField
        control={form.control}
        name="note"
        label={t('report.noteLabel')}
        hint={field.value === 'package_id_claim' ? t('report.claimHint') : undefined}
        characterLimit={reportAbuseBodyNoteMax}
        optional
        multiline
      />
      <Notice icon={EyeOff} message={t('report.privacy')} />
    </StackScreen>
  );
}

export function AbuseReportScreen() {
  const params = abuseReportParamsSchema.safeParse(useLocalSearchParams());
  return params.success ? <AbuseReportForm {...params.data} /> : <Redirect href="/" />;
}
