import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { Readiness } from '@/shared/api';
import { recordConsoleCountBodyTesterCountMax } from '@/shared/api/generated/limits/readiness';
import { Card, ListRow } from '@/shared/components';
import { useFormatters } from '@/shared/i18n';
import { spacing } from '@/shared/theme';

import { useRecordConsoleCount } from '../queries';
import { TextSheet } from './text-sheet';

const testerCountSchema = z
  .string()
  .trim()
  .regex(/^\d+$/, { error: 'invalid', abort: true })
  .refine((text) => Number(text) <= recordConsoleCountBodyTesterCountMax, 'out_of_range');

export function ConsoleCountRow({ readiness: { app, consoleCount } }: { readiness: Readiness }) {
  const { t } = useTranslation('readiness');
  const { formatRelativeTime } = useFormatters();
  const recordCount = useRecordConsoleCount(app.id);
  const [isEditing, setIsEditing] = useState(false);

  return (
    <Card variant="inset" style={{ paddingVertical: spacing.xs }}>
      <ListRow
        title={t('console.title')}
        description={
          consoleCount
            ? t('console.recorded', {
                ...consoleCount,
                time: formatRelativeTime(consoleCount.recordedAt),
              })
            : t('console.empty')
        }
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <TextSheet
          title={t('console.title')}
          name="testerCount"
          label={t('console.label')}
          hint={t('console.hint')}
          inputMode="numeric"
          schema={testerCountSchema}
          savedMessage={t('console.saved')}
          onSave={(text) => recordCount.mutateAsync(Number(text))}
          onClose={() => setIsEditing(false)}
        />
      )}
    </Card>
  );
}
