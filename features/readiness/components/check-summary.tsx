import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';

import type { ReadinessCheck } from '@/shared/api';
import { IconTile, Row, SectionHeader } from '@/shared/components';

import { CHECK_ICONS, STATUS_TONES } from '../check-appearance';

const TILE_SIZE = 36;

/** How many checks are met, above one tile for each. */
export function CheckSummary({ checks }: { checks: ReadinessCheck[] }) {
  const { t } = useTranslation('readiness');
  const metCount = checks.filter(({ status }) => status === 'met').length;
  return (
    <>
      <SectionHeader
        title={t('card.title')}
        description={t('metCount', { metCount, total: checks.length })}
      />
      <Row aria-hidden gap="xs" justify="space-between">
        {checks.map(({ kind, status }) => (
          <IconTile
            key={kind}
            icon={status === 'met' ? Check : CHECK_ICONS[kind]}
            tone={STATUS_TONES[status]}
            shape="circle"
            size={TILE_SIZE}
          />
        ))}
      </Row>
    </>
  );
}
