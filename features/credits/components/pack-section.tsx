import Store from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';

import type { CreditCatalog } from '@/shared/api';
import { Notice, Row, Section, showSnackbar, Skeleton } from '@/shared/components';
import { useIsOffline } from '@/shared/runtime';
import { useServices, type Billing } from '@/shared/services';

import { useBuyPack, useCreditCatalog, usePricedPacks } from '../queries';
import { PackTile } from './pack-tile';
import { PurchaseNotice, UnsettledPurchaseNotices } from './purchase-notices';

function UnavailableNotice() {
  const { t } = useTranslation('credits');
  return (
    <Notice icon={Store} title={t('packs.unavailableTitle')} message={t('packs.unavailable')} />
  );
}

interface PlaceholderProps {
  query: { isError: boolean; isFetching: boolean; refetch: () => unknown };
}

function PacksPlaceholder({ query }: PlaceholderProps) {
  const { t } = useTranslation(['credits', 'common']);
  if (!query.isError) return <Skeleton count={1} />;
  return (
    <Notice
      icon={Store}
      message={t('packs.loadFailed')}
      action={{
        label: t('common:actions.retry'),
        onPress: query.refetch,
        loading: query.isFetching,
      }}
    />
  );
}

function PackList({ billing, catalog }: { billing: Billing; catalog: CreditCatalog }) {
  const { t } = useTranslation('credits');
  const isOffline = useIsOffline();
  const packs = usePricedPacks(billing, catalog.packs);
  const buy = useBuyPack(billing, catalog.accountId);
  const lastState = buy.data?.state;

  if (!packs.data) return <PacksPlaceholder query={packs} />;
  if (packs.data.length === 0) return <UnavailableNotice />;

  function buyPack(packId: string) {
    buy.mutate(packId, {
      onSuccess({ state }) {
        if (state === 'cancelled') showSnackbar(t('purchase.cancelled'));
      },
    });
  }

  return (
    <>
      {(lastState === 'failed' || lastState === 'invalid') && <PurchaseNotice state={lastState} />}
      <Row wrap gap="sm" align="stretch">
        {packs.data.map((pack) => (
          <PackTile
            key={pack.id}
            pack={pack}
            isBuying={buy.isPending && buy.variables === pack.id}
            disabled={buy.isPending || isOffline}
            onPress={() => buyPack(pack.id)}
          />
        ))}
      </Row>
      {isOffline && <Notice message={t('packs.offline')} />}
    </>
  );
}

export function PackSection() {
  const { t } = useTranslation('credits');
  const { billing } = useServices();
  const catalog = useCreditCatalog();

  function renderPacks() {
    // The server lists no packs while it has purchases switched off.
    if (!billing || catalog.data?.packs.length === 0) return <UnavailableNotice />;
    if (!catalog.data) return <PacksPlaceholder query={catalog} />;
    return <PackList billing={billing} catalog={catalog.data} />;
  }

  return (
    <Section title={t('packs.title')}>
      <UnsettledPurchaseNotices confirmingCount={catalog.data?.confirmingCount ?? 0} />
      {renderPacks()}
    </Section>
  );
}
