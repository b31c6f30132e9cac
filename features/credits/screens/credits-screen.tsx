import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import Receipt from 'lucide-react-native/icons/receipt';
import { useTranslation } from 'react-i18next';

import { Notice, PagedList, Section, Skeleton, StackScreen } from '@/shared/components';
import { useFormatters } from '@/shared/i18n';
import { useMe } from '@/shared/runtime';

import { BalanceCard } from '../components/balance-card';
import { PackSection } from '../components/pack-section';
import { TransactionRow } from '../components/transaction-row';
import { CREDITS_KEY, STORE_PACKS_KEY, useCreditCatalog, useCreditTransactions } from '../queries';

export function CreditsScreen() {
  const { t } = useTranslation('credits');
  const { formatRelativeTime } = useFormatters();
  const queryClient = useQueryClient();
  const me = useMe();
  const catalog = useCreditCatalog();
  const transactions = useCreditTransactions();

  function refetchCredits() {
    return Promise.all([
      me.refetch(),
      queryClient.invalidateQueries({ queryKey: CREDITS_KEY }),
      queryClient.invalidateQueries({ queryKey: STORE_PACKS_KEY }),
    ]);
  }

  return (
    <StackScreen title={t('title')} body="list">
      <PagedList
        query={transactions}
        onRefresh={refetchCredits}
        skeleton={<Skeleton count={2} />}
        errorVariant="notice"
        header={
          <>
            <BalanceCard balance={me.data?.credits ?? 0} catalog={catalog.data} />
            <PackSection />
            <Section title={t('history.title')} />
          </>
        }
        renderItem={(transaction) => (
          <TransactionRow
            transaction={transaction}
            time={formatRelativeTime(transaction.createdAt)}
          />
        )}
        empty={
          <Notice
            icon={Receipt}
            title={t('history.emptyTitle')}
            message={t('history.empty')}
            action={{
              label: t('history.emptyAction'),
              onPress: () => router.dismissTo('/testing'),
            }}
          />
        }
      />
    </StackScreen>
  );
}
