import { useTranslation } from 'react-i18next';

import type { Assignment } from '@/shared/api';
import { Card, SectionHeader, Text, useCopyText } from '@/shared/components';

export function AccessNotes({ assignment: { accessNotes } }: { assignment: Assignment }) {
  const { t } = useTranslation('testing');
  const copyText = useCopyText();
  if (!accessNotes) return null;
  return (
    <Card>
      <SectionHeader
        title={t('detail.accessNotes')}
        action={{ label: t('detail.copy'), onPress: () => void copyText(accessNotes) }}
      />
      <Text selectable>{accessNotes}</Text>
    </Card>
  );
}
