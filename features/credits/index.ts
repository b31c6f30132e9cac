export { BoostCard } from './components/boost-card';
export { usePurchaseRecovery } from './hooks/use-purchase-recovery';
export { recoverPurchases } from './purchases';
export { CreditsScreen } from './screens/credits-screen';
