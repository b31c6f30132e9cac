import { useTranslation } from 'react-i18next';

import type { ModerationCase } from '@/shared/api';
import { useMemberLabels } from '@/shared/components';

export function useCaseLabels() {
  const { t } = useTranslation('admin');
  const { formatName } = useMemberLabels();
  return {
    /** What is alleged, such as "Spam or scam". */
    formatCaseTitle: ({ kind, category }: ModerationCase) =>
      category ? t(`category.${category}`) : t(`kind.${kind}`),

    /** What it is about, such as "Message from Omar". */
    formatCaseSubject: ({ kind, subjectType, reporter, accused, app }: ModerationCase) =>
      t(`subject.${subjectType}`, {
        name: formatName(kind === 'start_failure' ? reporter : accused),
        app: app?.name,
      }),
  };
}
