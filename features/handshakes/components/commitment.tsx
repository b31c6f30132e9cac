import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Coins from 'lucide-react-native/icons/coins';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Tag from 'lucide-react-native/icons/tag';
import { useTranslation } from 'react-i18next';

import type { AppSummary } from '@/shared/api';
import { Card, Column, ListRow, Notice, SectionHeader } from '@/shared/components';

/** What a member agrees to by testing `app`. Shown before every proposal and acceptance. */
export function Commitment({ app }: { app: AppSummary }) {
  const { t } = useTranslation('handshakes');
  return (
    <Column gap="none">
      {app.price ? (
        <Notice
          tone="warning"
          icon={Tag}
          message={t('commitment.price', { price: app.price })}
          emphasis={app.price}
        />
      ) : null}
      <ListRow
        icon={CalendarCheck}
        title={t('commitment.daily.title')}
        description={t('commitment.daily.message', { name: app.name })}
      />
      <ListRow
        icon={Smartphone}
        title={t('commitment.installed.title')}
        description={t('commitment.installed.message')}
      />
      <ListRow
        icon={Coins}
        title={t('commitment.credits.title')}
        description={t('commitment.credits.message')}
      />
    </Column>
  );
}

/** The commitment as a card of a screen. */
export function CommitmentCard({ app }: { app: AppSummary }) {
  const { t } = useTranslation('handshakes');
  return (
    <Card>
      <Column gap="xs">
        <SectionHeader title={t('commitment.title')} />
        <Commitment app={app} />
      </Column>
    </Card>
  );
}
