import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';

import { useHasOpenAssignment } from '@/features/testing';
import type { App, AppStatus } from '@/shared/api';
import { StatusChip } from '@/shared/components';
import type { Tone } from '@/shared/theme';

const STATUS_TONES: Record<AppStatus, Tone> = {
  draft: 'neutral',
  recruiting: 'primary',
  testing: 'success',
  completed: 'success',
  archived: 'neutral',
};

export function AppStatusChip({ status }: { status: AppStatus }) {
  const { t } = useTranslation('discovery');
  return <StatusChip tone={STATUS_TONES[status]} label={t(`status.${status}`)} />;
}

/** The marks of an app that is the member's own, tested by them, boosted, full or paid. */
export function AppMarkChips({ app }: { app: App }) {
  const { t } = useTranslation('discovery');
  const isTested = useHasOpenAssignment(app.id);
  return (
    <>
      {app.isOwn && <StatusChip tone="primary" label={t('marks.own')} />}
      {isTested && <StatusChip tone="success" label={t('marks.tested')} />}
      {app.isBoosted && <StatusChip tone="warning" icon={Zap} label={t('marks.boosted')} />}
      {app.isAtCapacity && <StatusChip label={t('marks.full')} />}
      {app.price ? <StatusChip label={t('marks.paid', { price: app.price })} /> : null}
    </>
  );
}
